import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notificationsArea: Area = { screens: {} };
