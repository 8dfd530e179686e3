import type { Version } from '../words/define';
import type { ThemeId } from './schema';

/** The theme of a new user who does not choose one. */
export function startingTheme(version: Version): ThemeId {
  return version === 'partner' ? 'blossom' : 'notebook';
}
