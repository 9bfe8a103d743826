import type { Language } from '../contract/auth';

export type LocalizedText = Record<Language, string>;

export interface NotificationContent {
  /** A snake_case name that starts with its subject, such as `invoice_due`. The subject selects the icon. */
  type: string;
  title: LocalizedText;
  body: LocalizedText;
  /** The name of a screen or a tab. */
  targetRoute: string;
  /** Becomes the screen's `id` parameter. */
  targetId?: string;
  /** A user receives at most one notification with this key from each business. */
  deduplicationKey?: string;
}

/** Ends the `type` of a notification that devices also schedule by themselves. */
export const REMINDER_TYPE_SUFFIX = '_reminder';
