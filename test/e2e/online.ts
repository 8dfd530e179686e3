/** Steps that browser tests against the real server share. */
import { field, press } from './app';
import { lastCode } from './server-helpers';

export const REAL_CLOCK = { now: null };

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function askForCode(page, email) {
  await press(page, 'Sign in');
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await press(page, 'Send me a code');
  await field(page, 'Six-digit code').waitFor();
  return lastCode(email);
}
