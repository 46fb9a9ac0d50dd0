import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { logError } from '../utils/logError';
import Button from './Button';
import Logo from './Logo';
import QueryFallback from './QueryFallback';
import ScreenScrollView from './ScreenScrollView';

interface LaunchStateProps {
  userQuery: UseQueryResult;
}

/** Continues the launch screen until the user's record is available. */
export default function LaunchState({
  userQuery,
}: LaunchStateProps): ReactElement {
  const { t } = useTranslation('app');
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const isWaitingForNetwork = !isOnline && userQuery.fetchStatus !== 'idle';

  if (userQuery.isError || isWaitingForNetwork) {
    return (
      <ScreenScrollView>
        <QueryFallback queries={[userQuery]} />
        <Button
          label={t('settings.signOut')}
          variant="plain"
          onPress={() => void backend.signOut().catch(logError)}
        />
      </ScreenScrollView>
    );
  }
  return (
    <View style={styles.container}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
