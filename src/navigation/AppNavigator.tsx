import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../core/theme';
import { useIsSignedIn } from '../context/SessionContext';
import AddVersionScreen from '../screens/AddVersionScreen';
import CompareScreen from '../screens/CompareScreen';
import FileDetailScreen from '../screens/FileDetailScreen';
import FixCheckScreen from '../screens/FixCheckScreen';
import NewFileScreen from '../screens/NewFileScreen';
import PlanScreen from '../screens/PlanScreen';
import SignInScreen from '../screens/SignInScreen';
import SignOffScreen from '../screens/SignOffScreen';
import VerifyFileScreen from '../screens/VerifyFileScreen';
import ViewerScreen from '../screens/ViewerScreen';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { navigationTheme } from './navigationTheme';
import ScreenFrame from './ScreenFrame';
import SignedInLayout from './SignedInLayout';
import TabNavigator from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export default function AppNavigator(): ReactElement {
  const { t } = useTranslation(['app', 'common']);
  const isSignedIn = useIsSignedIn();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        layout={({ children }) =>
          isSignedIn ? (
            <SignedInLayout>{children}</SignedInLayout>
          ) : (
            <>{children}</>
          )
        }
        screenOptions={{ headerShown: false }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group
              screenLayout={({ children }) => (
                <ScreenFrame>{children}</ScreenFrame>
              )}
              screenOptions={{
                title: '',
                headerShown: true,
                headerShadowVisible: false,
                headerTintColor: colors.text,
                headerBackTitle: t('common:actions.back'),
                headerBackButtonDisplayMode: 'minimal',
              }}
            >
              <Stack.Screen
                name="NewFile"
                component={NewFileScreen}
                options={{ title: t('upload.newFile') }}
              />
              <Stack.Screen
                name="AddVersion"
                component={AddVersionScreen}
                options={{ title: t('upload.addVersion') }}
              />
              <Stack.Screen name="FileDetail" component={FileDetailScreen} />
              <Stack.Screen name="Viewer" component={ViewerScreen} />
              <Stack.Screen name="Compare" component={CompareScreen} />
              <Stack.Screen name="FixCheck" component={FixCheckScreen} />
              <Stack.Screen name="SignOff" component={SignOffScreen} />
              <Stack.Screen name="VerifyFile" component={VerifyFileScreen} />
              <Stack.Screen
                name="Plan"
                component={PlanScreen}
                options={{ title: t('settings.plan') }}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
