import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NO_COMPARISONS } from '../../../core/compare/comparisonQuery';
import { buildFixCheckSections } from '../../../core/compare/fixCheckSections';
import type { VersionPair } from '../../../core/compare/versionPair';
import type { Version } from '../../../core/records/proofs';
import { spacing } from '../../../core/theme';
import { useComparisons } from '../../hooks/compare/useComparisons';
import { usePages } from '../../hooks/useProof';
import { useThreads } from '../../hooks/viewer/useThreads';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import QueryFallback from '../QueryFallback';
import ComparisonProgress from './ComparisonProgress';
import RequestCard from './RequestCard';
import UnrequestedChangeCard from './UnrequestedChangeCard';

export default function FixCheckList({
  pair,
}: {
  pair: VersionPair<Version>;
}): ReactElement {
  const { t } = useTranslation('compare');
  const insets = useSafeAreaInsets();
  const query = useComparisons(pair);
  const pagesA = usePages(pair.versionA.id);
  const pagesB = usePages(pair.versionB.id);
  const { threads, unloadedQueries } = useThreads(pair.versionA.id);

  if (!pagesA.data || !pagesB.data || unloadedQueries.length > 0) {
    return <QueryFallback queries={[pagesA, pagesB, ...unloadedQueries]} />;
  }
  return (
    <SectionList
      sections={buildFixCheckSections(t, pair, {
        threads,
        pagesA: pagesA.data,
        pagesB: pagesB.data,
        comparisons: query.data ?? NO_COMPARISONS,
      })}
      keyExtractor={item => item.id}
      // Every card holds full-size page images.
      initialNumToRender={8}
      windowSize={3}
      stickySectionHeadersEnabled={false}
      indicatorStyle="white"
      contentContainerStyle={[
        commonStyles.contentColumn,
        styles.content,
        { paddingBottom: insets.bottom + spacing.xl },
      ]}
      ListHeaderComponent={<ComparisonProgress query={query} pair={pair} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <AppText variant="section">{section.title}</AppText>
          {section.note && (
            <AppText color="textOnRaised">{section.note}</AppText>
          )}
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {'thread' in item ? (
            <RequestCard request={item} />
          ) : (
            <UnrequestedChangeCard change={item} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  heading: { gap: spacing.xs, paddingVertical: spacing.md },
  item: { paddingBottom: spacing.md },
});
