import type { ScreenName } from '../types/navigation';
import type { ScreenDefinition } from './area';
import { AREAS } from './areas';

export type NamedScreen = ScreenDefinition<object> & { name: ScreenName };

export const SCREENS = AREAS.flatMap((area) =>
  Object.entries(area.screens).map(([name, screen]) => ({ name, ...screen }) as NamedScreen),
);
