import type { ComponentType } from 'react';
import type { MenuEntry } from '../features/menu/menuContext';
import type { ScreenName, ScreenProps, TabName } from '../types/navigation';

/** `guest` is signed out or interrupted, `user` is signed in, and `member` is an admin or a driver. */
export type Audience = 'everyone' | 'guest' | 'user' | 'member' | 'admin' | 'driver';

export interface ScreenDefinition<Props> {
  component: ComponentType<Props>;
  /** The deep link. Parameters arrive as strings. */
  path: string;
  audience: Audience;
  /** Adds a row that opens this screen. */
  menu?: MenuEntry;
}

/** What one product area contributes to navigation. */
export interface Area {
  screens: { [Name in ScreenName]?: ScreenDefinition<ScreenProps<Name>> };
  tabs?: Partial<Record<TabName, ComponentType>>;
  /** Mounted beside the navigator while a user is signed in, for background work and global overlays. */
  sessionComponents?: ComponentType[];
}
