/** A browser offers its clipboard on secure addresses only, and the user may refuse it. */
import type { TextSharing } from './types';

const clipboard = navigator.clipboard as Clipboard | undefined;

export const textSharing: TextSharing = {
  copy: async (text) =>
    clipboard?.writeText(text).then(
      () => true,
      () => false
    ) ?? false,
  // Closing the sheet without choosing rejects.
  share: 'share' in navigator ? (text) => navigator.share({ text }).catch(() => {}) : null,
};
