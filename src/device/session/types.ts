/** Keeps the sign-in token apart from saved state, so that no backup holds it. */
export interface Session {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export const SESSION_KEY = 'majung.session';
