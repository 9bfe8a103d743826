import { AssistantScreen } from '../../screens/admin/AssistantScreen';
import { MonthlySummaryScreen } from '../../screens/admin/MonthlySummaryScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    /** `id` is the month, as `YYYY-MM`. */
    MonthlySummary: { id: string };
  }
}

export const assistantArea: Area = {
  tabs: { Assistant: AssistantScreen },
  screens: { MonthlySummary: { component: MonthlySummaryScreen, path: 'summary/:id', audience: 'admin' } },
};
