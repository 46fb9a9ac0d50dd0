import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  CompareAction,
  CompareState,
} from '../../../core/compare/compareState';
import { summarizeChanges } from '../../../core/compare/summary';
import { spacing } from '../../../core/theme';
import type { ComparisonQuery } from '../../hooks/compare/useComparisons';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import IconButton from '../IconButton';
import ComparisonProgress from './ComparisonProgress';

interface ChangeStepperProps {
  state: CompareState;
  query: ComparisonQuery;
  dispatch: Dispatch<CompareAction>;
}

export default function ChangeStepper({
  state,
  query,
  dispatch,
}: ChangeStepperProps): ReactElement {
  const { t, i18n } = useTranslation('compare');
  const { pageIndex, regionIndex } = state.position;
  const { title, details, previousChange, nextChange } = summarizeChanges(
    t,
    i18n.language,
    state,
    query,
  );

  return (
    <View style={[commonStyles.contentColumn, styles.stepper]}>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={commonStyles.fill}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {details.map(detail => (
            <AppText
              key={detail}
              variant="caption"
              color="textOnRaised"
              maxFontSizeMultiplier={1.5}
            >
              {detail}
            </AppText>
          ))}
        </View>
        {regionIndex !== null && (
          <IconButton
            icon={Maximize}
            label={t('zoom.fit', { ns: 'viewer' })}
            onPress={() => dispatch({ type: 'show-page', pageIndex })}
          />
        )}
        {previousChange && nextChange && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('changes.previous')}
              onPress={() =>
                dispatch({ type: 'show-change', position: previousChange })
              }
            />
            <IconButton
              isFilled
              icon={ChevronRight}
              label={t('changes.next')}
              onPress={() =>
                dispatch({ type: 'show-change', position: nextChange })
              }
            />
          </>
        )}
      </View>
      <ComparisonProgress query={query} pair={state.pair} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
});
