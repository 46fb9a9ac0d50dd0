import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPreviousPair } from '../../core/compare/versionPair';
import FixCheckList from '../components/compare/FixCheckList';
import SingleVersionState from '../components/compare/SingleVersionState';
import QueryFallback from '../components/QueryFallback';
import { useVersions } from '../hooks/useProof';
import type { ScreenProps } from '../navigation/types';

export default function FixCheckScreen({
  navigation,
  route,
}: ScreenProps<'FixCheck'>): ReactElement {
  const { fileId, versionId } = route.params;
  const { t } = useTranslation('compare');
  const versionsQuery = useVersions(fileId);

  useLayoutEffect(
    () => navigation.setOptions({ title: t('fixCheck.title') }),
    [navigation, t],
  );

  const versions = versionsQuery.data ?? [];
  const version = versions.find(
    ({ id, renderState }) => id === versionId && renderState === 'ready',
  );
  if (!version) {
    return <QueryFallback queries={[versionsQuery]} />;
  }
  const pair = findPreviousPair(versions, version);
  return pair ? <FixCheckList pair={pair} /> : <SingleVersionState />;
}
