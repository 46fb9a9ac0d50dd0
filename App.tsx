import './src/polyfills';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from './core/theme';
import CrashFallback from './src/components/CrashFallback';
import ToastHost from './src/components/ToastHost';
import { CacheProvider } from './src/context/CacheContext';
import { LanguageProvider } from './src/context/LanguageProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import AppNavigator from './src/navigation/AppNavigator';
import type { AppServices } from './src/services';

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <LanguageProvider>
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <CacheProvider>
                <SessionProvider>
                  <AppNavigator />
                </SessionProvider>
              </CacheProvider>
            </ErrorBoundary>
            <ToastHost />
          </LanguageProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
