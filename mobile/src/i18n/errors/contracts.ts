import type { Messages } from '../defineMessages';

export const contractErrorMessages = {} satisfies Messages;
