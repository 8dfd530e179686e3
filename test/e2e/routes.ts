import { readdirSync } from 'node:fs';
import path from 'node:path';

/** These need no soldier, unreadable data or an id, so tests open them by other means. */
const SPECIAL = /_layout|\+not-found|onboarding|recovery|\[/;

/** The address of every screen under app/, so that a new one cannot be left out of a test. */
export const ROUTES = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
  .map((file) => `/${file}`.replaceAll(path.sep, '/'))
  .filter((file) => file.endsWith('.tsx') && !SPECIAL.test(file))
  .map((file) => file.replace(/\/\(tabs\)|(\/index)?\.tsx$/g, '') || '/')
  .concat('/notes?tab=calls', '/notes?tab=cycle')
  .sort();
