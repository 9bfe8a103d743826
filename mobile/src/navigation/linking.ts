import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { usePendingLink } from '../store/pendingLink';
import type { ScreenName, StackParams } from '../types/navigation';
import { SCREENS } from './screens';
import { TABS } from './tabs';

function mapPathsByName(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

function requiresSignIn(screenName: string): boolean {
  const audience = SCREENS.find(({ name }) => name === screenName)?.audience;
  return audience !== 'guest' && audience !== 'everyone';
}

/** `initialRouteName` is placed under a linked screen, so that the user can go back from it. */
export function createLinking(apiUrl: string, initialRouteName: ScreenName): LinkingOptions<StackParams> {
  return {
    prefixes: ['hakobicho://', apiUrl],
    config: {
      initialRouteName,
      screens: { Tabs: { screens: mapPathsByName(TABS) }, ...mapPathsByName(SCREENS) },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const isDeferred =
        initialRouteName === 'Welcome' && state?.routes.some(({ name }) => requiresSignIn(name));
      if (!isDeferred) return state;
      usePendingLink.setState({ path });
      return undefined;
    },
  };
}
