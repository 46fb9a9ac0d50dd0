import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../core/i18n/format';
import type { Plan } from '../../../core/records/accounts';
import type { EpochMillis } from '../../../core/records/base';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import { commonStyles } from '../commonStyles';
import PlanFeatures from './PlanFeatures';

interface CurrentPlanCardProps {
  plan: Plan;
  /** Undefined for a user who has never subscribed. */
  proExpiresAt: EpochMillis | undefined;
}

export default function CurrentPlanCard({
  plan,
  proExpiresAt,
}: CurrentPlanCardProps): ReactElement {
  const { t, i18n } = useTranslation('billing');
  return (
    <Card>
      <View style={[commonStyles.wrappingRow, styles.header]}>
        <AppText variant="section">{t(`${plan}.name`)}</AppText>
        <Chip label={t('currentPlan')} />
      </View>
      <PlanFeatures plan={plan} />
      {proExpiresAt !== undefined && (
        <AppText variant="label" color="textOnRaised">
          {t(plan === 'pro' ? 'activeUntil' : 'endedOn', {
            date: formatDate(proExpiresAt, i18n.language),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
