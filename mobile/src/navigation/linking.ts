import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenName, StackParams } from '../types/navigation';
import { SCREENS } from './screens';
import { TABS } from './tabs';

function mapPathsByName(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** `initialRouteName` is placed under a linked screen, so that the user can go back from it. */
export function createLinking(apiUrl: string, initialRouteName: ScreenName): LinkingOptions<StackParams> {
  return {
    prefixes: ['hakobicho://', apiUrl],
    config: {
      initialRouteName,
      screens: { Tabs: { screens: mapPathsByName(TABS) }, ...mapPathsByName(SCREENS) },
    },
  };
}
