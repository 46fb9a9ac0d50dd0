import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../core/theme';
import { useServices } from '../context/ServicesContext';
import LinkButton from './billing/LinkButton';

export default function LegalLinks(): ReactElement {
  const { t } = useTranslation('billing');
  const { config } = useServices();
  return (
    <View style={styles.links}>
      <LinkButton label={t('terms')} url={config.termsUrl} variant="subtle" />
      <LinkButton
        label={t('privacy')}
        url={config.privacyUrl}
        variant="subtle"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
