import type { Messages } from '../defineMessages';

export const receiptErrorMessages = {} satisfies Messages;
