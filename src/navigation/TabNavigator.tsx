import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Folder from 'lucide-react-native/icons/folder';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, typography } from '../../core/theme';
import NewFileButton from '../components/files/NewFileButton';
import { useUnreadCount } from '../hooks/activity/useUnreadCount';
import ActivityScreen from '../screens/ActivityScreen';
import FilesScreen from '../screens/FilesScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ScreenFrame from './ScreenFrame';
import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 9;

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator(): ReactElement {
  const { t } = useTranslation('app');
  const unreadCount = useUnreadCount();
  const badge =
    unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: typography.title,
        headerTitleAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
      }}
    >
      <Tab.Screen
        name="Files"
        component={FilesScreen}
        options={{
          title: t('tabs.files'),
          headerRight: () => <NewFileButton />,
          tabBarIcon: ({ color }) => <Folder color={color} />,
        }}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={{
          title: t('tabs.activity'),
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
          title: t('tabs.settings'),
          tabBarIcon: ({ color }) => <Settings color={color} />,
        }}
      />
    </Tab.Navigator>
  );
}
