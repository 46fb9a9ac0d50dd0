import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findDefaultPair, selectVersion } from '../../core/compare/versionPair';
import SingleVersionState from '../components/compare/SingleVersionState';
import VersionComparison from '../components/compare/VersionComparison';
import QueryFallback from '../components/QueryFallback';
import { useVersions } from '../hooks/useProof';
import type { ScreenProps } from '../navigation/types';

export default function CompareScreen({
  navigation,
  route,
}: ScreenProps<'Compare'>): ReactElement {
  const { fileId, versionAId, versionBId } = route.params;
  const { t } = useTranslation('compare');
  const versionsQuery = useVersions(fileId);

  useLayoutEffect(() => {
    // The full-screen back swipe of iOS 26 conflicts with panning.
    navigation.setOptions({
      title: t('title'),
      fullScreenGestureEnabled: false,
    });
  }, [navigation, t]);

  if (!versionsQuery.data?.length) {
    return <QueryFallback queries={[versionsQuery]} />;
  }
  const versions = versionsQuery.data.filter(
    version => version.renderState === 'ready',
  );
  const versionA = versions.find(({ id }) => id === versionAId);
  const versionB =
    versions.find(({ id }) => id === versionBId) ?? versions.at(-1);
  const pair = versionB && findDefaultPair(versions, versionB);
  if (!pair) {
    return <SingleVersionState />;
  }
  return (
    <VersionComparison
      key={fileId}
      versions={versions}
      initialPair={versionA ? selectVersion(pair, 'versionA', versionA) : pair}
    />
  );
}
