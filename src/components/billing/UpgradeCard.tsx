import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../core/theme';
import type { PlanPurchase } from '../../hooks/billing/usePlanPurchase';
import { useSubscriptionOffer } from '../../hooks/billing/useSubscriptionOffer';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import { commonStyles } from '../commonStyles';
import ErrorText from '../ErrorText';
import PlanFeatures from './PlanFeatures';

interface UpgradeCardProps {
  purchase: PlanPurchase;
}

export default function UpgradeCard({
  purchase,
}: UpgradeCardProps): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const isOnline = useIsOnline();
  const {
    data: offer,
    error,
    isLoadingError,
    refetch,
  } = useSubscriptionOffer();

  return (
    <Card style={styles.card}>
      <AppText variant="section">{t('pro.name')}</AppText>
      {offer && (
        <View accessible style={[commonStyles.wrappingRow, styles.price]}>
          <AppText variant="title">{offer.displayPrice}</AppText>
          <AppText color="textOnRaised">
            {offer.period.count === 1
              ? t(`per.${offer.period.unit}`)
              : t(`every.${offer.period.unit}`, { count: offer.period.count })}
          </AppText>
        </View>
      )}
      {!offer && !isLoadingError && (
        <AppText color="textSecondary">
          {t(isOnline ? 'priceLoading' : 'priceOffline')}
        </AppText>
      )}
      <PlanFeatures plan="pro" />
      {isLoadingError ? (
        <>
          <ErrorText error={error} />
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            disabled={!isOnline}
            onPress={() => void refetch()}
          />
        </>
      ) : (
        <Button
          label={t('upgrade')}
          isLoading={purchase.isPending && purchase.variables === 'upgrade'}
          disabled={!offer || !isOnline || purchase.isPending}
          onPress={() => purchase.mutate('upgrade')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.accent },
  price: { alignItems: 'baseline', rowGap: 0 },
});
