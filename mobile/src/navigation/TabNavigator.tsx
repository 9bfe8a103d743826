import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { formatBadgeCount, useUnreadCount } from '../features/notifications/useUnreadCount';
import { useLanguage } from '../i18n/defineMessages';
import { tCommon } from '../i18n/messages/common';
import { t as tNotifications } from '../i18n/messages/notifications';
import { useMembership } from '../store/session';
import { useTheme } from '../theme/useTheme';
import type { TabName } from '../types/navigation';
import { ScreenLayout } from './ScreenLayout';
import { TABS } from './tabs';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function TabNavigator(): ReactNode {
  const role = useMembership()?.role;
  const { colors, toStyle } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  // Subscribes so that the labels follow a language change.
  useLanguage();
  const { width } = useWindowDimensions();
  if (!role) return null;
  const tabs = TABS.filter((tab) => tab.role === role);
  // Inside the tab's padding, アシスタント would be truncated on a narrow phone.
  const labelWidth = width / tabs.length;
  const unreadOptions = {
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarBadgeStyle: toStyle('bg-danger-solid text-[11px] font-bold text-white'),
    tabBarAccessibilityLabel: tNotifications('titleWithUnread', { unreadCount }),
  };
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [toStyle('text-[10.5px] font-bold leading-4'), { minWidth: labelWidth }],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map(({ name, component, labelKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: tCommon(labelKey),
            ...(name === 'DriverNotifications' && unreadCount > 0 && unreadOptions),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
