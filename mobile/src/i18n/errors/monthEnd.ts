import type { Messages } from '../defineMessages';

export const monthEndErrorMessages = {} satisfies Messages;
