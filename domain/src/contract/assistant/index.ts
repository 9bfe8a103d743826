import type { RouteGroup } from '../route';
import { pendingActionRoutes } from './actions';
import { chatRoutes } from './chat';
import { speechRoutes } from './speech';

export const assistantRouteGroups: RouteGroup[] = [chatRoutes, pendingActionRoutes, speechRoutes];

export const ASSISTANT_ERROR_STATUS = {
  action_incomplete: 409,
  action_outdated: 409,
  speech_unreadable: 422,
  speech_silent: 422,
  speech_not_installed: 409,
  assistant_export_too_large: 413,
} as const;
