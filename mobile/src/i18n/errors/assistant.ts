import type { Messages } from '../defineMessages';

export const assistantErrorMessages = {} satisfies Messages;
