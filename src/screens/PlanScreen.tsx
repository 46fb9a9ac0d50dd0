import { maxBy } from 'es-toolkit';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SUBSCRIPTION_SETTINGS_URLS } from '../../core/storeListing';
import { spacing } from '../../core/theme';
import { ENTITLEMENTS_QUERY } from '../api/purchases';
import AppText from '../components/AppText';
import CurrentPlanCard from '../components/billing/CurrentPlanCard';
import LinkButton from '../components/billing/LinkButton';
import PurchaseStatus from '../components/billing/PurchaseStatus';
import UpgradeCard from '../components/billing/UpgradeCard';
import Button from '../components/Button';
import { commonStyles } from '../components/commonStyles';
import LegalLinks from '../components/LegalLinks';
import ScreenScrollView from '../components/ScreenScrollView';
import { useUser } from '../context/SessionContext';
import { usePlan } from '../hooks/billing/usePlan';
import { usePlanPurchase } from '../hooks/billing/usePlanPurchase';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRecords } from '../hooks/useRecords';

export default function PlanScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const user = useUser();
  const plan = usePlan();
  const isOnline = useIsOnline();
  const purchase = usePlanPurchase();
  const { data: entitlements = [] } = useRecords(ENTITLEMENTS_QUERY);
  const entitlement = maxBy(entitlements, ({ expiresAt }) => expiresAt);

  return (
    <>
      {/* Outside the scroll view, so that the result is visible at any scroll offset. */}
      {!purchase.isIdle && (
        <View style={[commonStyles.contentColumn, styles.status]}>
          <PurchaseStatus purchase={purchase} plan={plan} />
        </View>
      )}
      <ScreenScrollView>
        <CurrentPlanCard
          plan={plan}
          proExpiresAt={user.planExpiresAt ?? entitlement?.expiresAt}
        />
        {plan === 'free' && <UpgradeCard purchase={purchase} />}
        {entitlement && (
          <LinkButton
            label={t('manage')}
            variant="secondary"
            icon={ExternalLink}
            url={SUBSCRIPTION_SETTINGS_URLS[entitlement.platform]}
          />
        )}
        <Button
          label={t('restore')}
          variant="plain"
          isLoading={purchase.isPending && purchase.variables === 'restore'}
          disabled={!isOnline || purchase.isPending}
          onPress={() => purchase.mutate('restore')}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('renewalTerms')}
        </AppText>
        <LegalLinks />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
