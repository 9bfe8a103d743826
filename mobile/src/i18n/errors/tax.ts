import type { Messages } from '../defineMessages';

export const taxErrorMessages = {} satisfies Messages;
