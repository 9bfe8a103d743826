import type { Messages } from '../defineMessages';

export const importErrorMessages = {} satisfies Messages;
