import { t as tAccount } from '../../i18n/messages/account';
import { t as tHelp } from '../../i18n/messages/help';
import { t as tHistory } from '../../i18n/messages/history';
import { t as tPrivacy } from '../../i18n/messages/privacy';
import { t as tSettings } from '../../i18n/messages/settings';
import { t as tTerms } from '../../i18n/messages/terms';
import { HistoryScreen } from '../../screens/admin/HistoryScreen';
import { HomeScreen } from '../../screens/admin/HomeScreen';
import { AccountDataScreen } from '../../screens/common/AccountDataScreen';
import { DeleteAccountScreen } from '../../screens/common/DeleteAccountScreen';
import { HelpScreen } from '../../screens/common/HelpScreen';
import { MenuScreen } from '../../screens/common/MenuScreen';
import { PrivacyScreen } from '../../screens/common/PrivacyScreen';
import { ProfileScreen } from '../../screens/common/ProfileScreen';
import { SettingsScreen } from '../../screens/common/SettingsScreen';
import { TermsScreen } from '../../screens/common/TermsScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    /** The menu for users who have no Menu tab. */
    AccountMenu: undefined;
    History: undefined;
    Profile: undefined;
    Settings: undefined;
    AccountData: undefined;
    DeleteAccount: undefined;
    Help: undefined;
    Terms: undefined;
    Privacy: undefined;
  }
}

export const generalArea: Area = {
  tabs: { Home: HomeScreen, Menu: MenuScreen },
  screens: {
    AccountMenu: { component: MenuScreen, path: 'account-menu', audience: 'user' },
    History: {
      component: HistoryScreen,
      path: 'history',
      audience: 'admin',
      menu: { group: 'business', icon: 'time-outline', getLabel: () => tHistory('title') },
    },
    Profile: { component: ProfileScreen, path: 'profile', audience: 'user' },
    Settings: {
      component: SettingsScreen,
      path: 'settings',
      audience: 'everyone',
      menu: { group: 'account', icon: 'color-palette-outline', getLabel: () => tSettings('title') },
    },
    AccountData: {
      component: AccountDataScreen,
      path: 'account',
      audience: 'user',
      menu: { group: 'account', icon: 'shield-outline', getLabel: () => tAccount('title') },
    },
    DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete', audience: 'user' },
    Help: {
      component: HelpScreen,
      path: 'help',
      audience: 'everyone',
      menu: { group: 'support', icon: 'help-circle-outline', getLabel: () => tHelp('title') },
    },
    Terms: {
      component: TermsScreen,
      path: 'terms',
      audience: 'everyone',
      menu: { group: 'support', icon: 'reader-outline', getLabel: () => tTerms('title') },
    },
    Privacy: {
      component: PrivacyScreen,
      path: 'privacy',
      audience: 'everyone',
      menu: { group: 'support', icon: 'lock-closed-outline', getLabel: () => tPrivacy('title') },
    },
  },
};
