/** The token in the browser's storage, so that every window is signed in or out together. */
import { type Session, SESSION_KEY } from './types';

export const session: Session = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (token) => localStorage.setItem(SESSION_KEY, token),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
