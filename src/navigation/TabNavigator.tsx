import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Folder from 'lucide-react-native/icons/folder';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, typography } from '../../core/theme';
import NewFileButton from '../components/files/NewFileButton';
import { useUnreadCount } from '../hooks/activity/useUnreadCount';
import ActivityScreen from '../screens/ActivityScreen';
import FilesScreen from '../screens/FilesScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ScreenFrame from './ScreenFrame';
import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 9;
const HEADER_HEIGHT = 64;
const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

/** The default accessibility label on iOS is in English. */
function getTitleOptions(title: string): BottomTabNavigationOptions {
  return { title, tabBarAccessibilityLabel: title };
}

export default function TabNavigator(): ReactElement {
  const { t } = useTranslation('app');
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const badge =
    unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      screenOptions={{
        headerStyle: { height: insets.top + HEADER_HEIGHT },
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: typography.title,
        headerTitleAllowFontScaling: false,
        tabBarStyle: { height: insets.bottom + TAB_BAR_HEIGHT },
        tabBarLabelStyle: typography.caption,
        tabBarInactiveTintColor: colors.textSecondary,
      }}
    >
      <Tab.Screen
        name="Files"
        component={FilesScreen}
        options={{
          ...getTitleOptions(t('tabs.files')),
          headerRight: () => <NewFileButton />,
          tabBarIcon: ({ color }) => <Folder color={color} />,
        }}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={{
          ...getTitleOptions(t('tabs.activity')),
          tabBarIcon: ({ color }) => <Bell color={color} />,
          ...(unreadCount > 0 && {
            tabBarBadge: badge,
            tabBarAccessibilityLabel: t('tabs.activityUnread', { badge }),
          }),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          ...getTitleOptions(t('tabs.settings')),
          tabBarIcon: ({ color }) => <Settings color={color} />,
        }}
      />
    </Tab.Navigator>
  );
}
