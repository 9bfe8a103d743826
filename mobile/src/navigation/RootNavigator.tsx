import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { MenuContext } from '../features/menu/menuContext';
import { tCommon } from '../i18n/messages/common';
import { getDeviceServices } from '../services/device';
import { useAccount, useMembership, useSession } from '../store/session';
import { useTheme } from '../theme/useTheme';
import type { StackParams } from '../types/navigation';
import type { Audience } from './area';
import { AREAS } from './areas';
import { createLinking } from './linking';
import { ScreenLayout } from './ScreenLayout';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const SESSION_COMPONENTS = AREAS.flatMap((area) => area.sessionComponents ?? []);

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { ...base.colors, background: colors.page, card: colors.card, border: colors.line },
  };
}

export function RootNavigator(): ReactNode {
  const account = useAccount();
  const membership = useMembership();
  const isInterrupted = useSession((session) => session.interruption !== null);
  const audiences: Record<Audience, boolean> = {
    everyone: true,
    guest: account === null || isInterrupted,
    user: account !== null,
    member: membership !== undefined,
    admin: membership?.role === 'admin',
    driver: membership?.role === 'driver',
  };
  const screens = SCREENS.filter(({ audience }) => audiences[audience]);
  const signedInScreen = membership ? 'Tabs' : 'BusinessSetup';
  const initialScreen = account ? signedInScreen : 'Welcome';
  const linking = useMemo(() => createLinking(getDeviceServices().apiUrl, initialScreen), [initialScreen]);

  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => tCommon('appName') }}
    >
      <MenuContext value={screens}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {/* A change of user or business closes every open screen. */}
          <Stack.Group navigationKey={`${account?.id} ${membership?.businessId}`}>
            {membership && <Stack.Screen name="Tabs" component={TabNavigator} />}
            {screens.map(({ name, component }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                layout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </MenuContext>
      {account && SESSION_COMPONENTS.map((Component, index) => <Component key={`${account.id} ${index}`} />)}
    </NavigationContainer>
  );
}
