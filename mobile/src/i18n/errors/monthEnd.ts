import type { Messages } from '../defineMessages';

export const monthEndErrorMessages = {
  work_locked: [
    'この稼働は請求書か支払明細に含まれているため、変更できません。',
    'This work is on an invoice or a statement, so it cannot change.',
  ],
} satisfies Messages;
