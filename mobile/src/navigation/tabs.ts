import type { Role } from '@hakobicho/domain/contract/members';
import type { ComponentType } from 'react';
import type { tCommon } from '../i18n/messages/common';
import type { TabName } from '../types/navigation';
import { AREAS } from './areas';

interface TabDefinition {
  name: TabName;
  role: Role;
  path: string;
  labelKey: Parameters<typeof tCommon>[0];
  /** Each also has an `-outline` variant. */
  icon: 'home' | 'car' | 'wallet' | 'sparkles' | 'menu' | 'notifications' | 'chatbubbles' | 'create';
}

const DEFINITIONS: TabDefinition[] = [
  { name: 'Home', role: 'admin', path: 'home', labelKey: 'tabHome', icon: 'home' },
  { name: 'Operations', role: 'admin', path: 'operations', labelKey: 'tabOperations', icon: 'car' },
  { name: 'Money', role: 'admin', path: 'money', labelKey: 'tabMoney', icon: 'wallet' },
  { name: 'Assistant', role: 'admin', path: 'assistant', labelKey: 'tabAssistant', icon: 'sparkles' },
  { name: 'Menu', role: 'admin', path: 'menu', labelKey: 'tabMenu', icon: 'menu' },
  { name: 'DriverHome', role: 'driver', path: 'driver/home', labelKey: 'tabHome', icon: 'home' },
  {
    name: 'DriverNotifications',
    role: 'driver',
    path: 'driver/notifications',
    labelKey: 'tabNotifications',
    icon: 'notifications',
  },
  {
    name: 'DriverInquiries',
    role: 'driver',
    path: 'driver/inquiries',
    labelKey: 'tabInquiries',
    icon: 'chatbubbles',
  },
  { name: 'DriverWorkEntry', role: 'driver', path: 'driver/work', labelKey: 'tabWorkEntry', icon: 'create' },
];

export const TABS: (TabDefinition & { component: ComponentType })[] = DEFINITIONS.flatMap((tab) =>
  AREAS.flatMap((area) => area.tabs?.[tab.name] ?? []).map((component) => ({ ...tab, component })),
);
