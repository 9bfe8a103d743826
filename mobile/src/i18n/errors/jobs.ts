import type { Messages } from '../defineMessages';

export const jobErrorMessages = {} satisfies Messages;
