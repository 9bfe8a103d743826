import type { Messages } from '../defineMessages';

export const teamErrorMessages = {} satisfies Messages;
