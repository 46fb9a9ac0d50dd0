import type { TFunction } from 'i18next';
import type { Size } from '../geometry/types';
import {
  buildFixCheck,
  type CheckedRequest,
  type FixCheckInput,
  type UnrequestedChange,
} from './fixCheck';
import { getPairPageCount, type VersionPair } from './versionPair';

export interface FixCheckSection<Page> {
  title: string;
  note: string | null;
  data: (CheckedRequest<Page> | UnrequestedChange<Page>)[];
}

export function buildFixCheckSections<Page extends Size>(
  t: TFunction<'compare'>,
  pair: VersionPair,
  input: FixCheckInput<Page>,
): FixCheckSection<Page>[] {
  const { requests, unrequestedChanges } = buildFixCheck(input);

  function getUnrequestedNote(): string | null {
    if (input.comparisons.size < getPairPageCount(pair)) {
      return t('fixCheck.incomplete');
    }
    return unrequestedChanges.length === 0 ? t('fixCheck.noUnrequested') : null;
  }

  return [
    {
      title: t('fixCheck.requests', { number: pair.versionA.number }),
      note: t(
        requests.length > 0 ? 'fixCheck.disclaimer' : 'fixCheck.noRequests',
      ),
      data: requests,
    },
    {
      title: t('fixCheck.unrequested'),
      note: getUnrequestedNote(),
      data: unrequestedChanges,
    },
  ];
}
