import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName =
  | 'Home'
  | 'Operations'
  | 'Money'
  | 'Assistant'
  | 'Menu'
  | 'DriverHome'
  | 'DriverNotifications'
  | 'DriverInquiries'
  | 'DriverWorkEntry';

/** Each file in `navigation/areas` adds its screens by declaration merging. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
}

export type ScreenName = keyof ScreenParams;
export type StackParams = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
