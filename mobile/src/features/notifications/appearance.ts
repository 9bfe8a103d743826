import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';

interface Appearance {
  name: IconName;
  tone: Tone;
}

const APPEARANCE_BY_TYPE_PREFIX: Record<string, Appearance> = {
  alcohol: { name: 'alert-circle-outline', tone: 'danger' },
  roll_call: { name: 'alert-circle-outline', tone: 'danger' },
  inspection: { name: 'construct-outline', tone: 'danger' },
  invoice: { name: 'document-text-outline', tone: 'caution' },
  vehicle: { name: 'car-outline', tone: 'caution' },
  manager: { name: 'shield-checkmark-outline', tone: 'caution' },
  trial: { name: 'diamond-outline', tone: 'caution' },
  tax: { name: 'calculator-outline', tone: 'caution' },
  shift: { name: 'calendar-outline', tone: 'info' },
  inquiry: { name: 'chatbubbles-outline', tone: 'info' },
  statement: { name: 'wallet-outline', tone: 'success' },
  driver: { name: 'people-outline', tone: 'accent' },
  contract: { name: 'create-outline', tone: 'accent' },
  job: { name: 'briefcase-outline', tone: 'accent' },
  assistant: { name: 'sparkles-outline', tone: 'accent' },
};

export function getAppearance(type: string): Appearance {
  const match = Object.entries(APPEARANCE_BY_TYPE_PREFIX).find(([prefix]) => type.startsWith(prefix));
  return match?.[1] ?? { name: 'notifications-outline', tone: 'accent' };
}
