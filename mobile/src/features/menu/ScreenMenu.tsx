import type { ReactNode } from 'react';
import { MenuGroup } from '../../components/MenuGroup';
import { t } from '../../i18n/messages/settings';
import { type MenuGroupName, useMenuRows } from './menuContext';

export function ScreenMenu({ group }: { group: MenuGroupName }): ReactNode {
  return <MenuGroup title={t(`group.${group}`)} rows={useMenuRows(group)} />;
}
