import type { Messages } from '../defineMessages';

export const safetyErrorMessages = {} satisfies Messages;
