import type { Messages } from '../defineMessages';

export const billingErrorMessages = {} satisfies Messages;
