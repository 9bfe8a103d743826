import type { Messages } from '../defineMessages';

export const notificationErrorMessages = {} satisfies Messages;
