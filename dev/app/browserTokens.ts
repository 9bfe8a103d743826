import type { TokenStorage } from '@hakobicho/mobile/src/services/device';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem('token'),
  writeToken: async (token) => localStorage.setItem('token', token),
  deleteToken: async () => localStorage.removeItem('token'),
};
