import { t } from '../../i18n/messages/imports';
import { ImportScreen } from '../../screens/admin/ImportScreen';
import { ImportsScreen } from '../../screens/admin/ImportsScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Imports: undefined;
    Import: { kind: string };
  }
}

export const importsArea: Area = {
  screens: {
    Imports: {
      component: ImportsScreen,
      path: 'import',
      audience: 'admin',
      menu: { group: 'business', icon: 'cloud-upload-outline', getLabel: () => t('title') },
    },
    Import: { component: ImportScreen, path: 'import/:kind', audience: 'admin' },
  },
};
