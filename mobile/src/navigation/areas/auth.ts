import { PendingLinkOpener } from '../../features/auth/PendingLinkOpener';
import { SessionMonitor } from '../../features/auth/SessionMonitor';
import { BusinessSetupScreen } from '../../screens/auth/BusinessSetupScreen';
import { CodeScreen } from '../../screens/auth/CodeScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Welcome: undefined;
    Register: undefined;
    SignIn: undefined;
    Code: { email: string; displayName?: string };
    BusinessSetup: undefined;
  }
}

export const authArea: Area = {
  screens: {
    Welcome: { component: WelcomeScreen, path: 'welcome', audience: 'guest' },
    Register: { component: RegisterScreen, path: 'register', audience: 'guest' },
    SignIn: { component: SignInScreen, path: 'sign-in', audience: 'guest' },
    Code: { component: CodeScreen, path: 'code/:email', audience: 'guest' },
    BusinessSetup: { component: BusinessSetupScreen, path: 'setup', audience: 'user' },
  },
  sessionComponents: [SessionMonitor, PendingLinkOpener],
};
