import { useNavigation, CommonActions } from '@react-navigation/native';
import { createContext, use } from 'react';
import type { IconName } from '../../components/Icon';
import type { MenuRow } from '../../components/MenuGroup';

/** `sales`, `costs` and `books` appear on the Money tab, and the other groups in the menu. */
export type MenuGroupName = 'sales' | 'costs' | 'books' | 'team' | 'business' | 'account' | 'support';

export interface MenuEntry {
  group: MenuGroupName;
  icon: IconName;
  getLabel: () => string;
}

/** The screens that the current user may open. */
export const MenuContext = createContext<{ name: string; menu?: MenuEntry }[]>([]);

export function useMenuRows(group: MenuGroupName): MenuRow[] {
  const navigation = useNavigation();
  return use(MenuContext).flatMap(({ name, menu }) =>
    menu?.group === group
      ? {
          icon: menu.icon,
          label: menu.getLabel(),
          onPress: () => navigation.dispatch(CommonActions.navigate(name)),
        }
      : [],
  );
}
