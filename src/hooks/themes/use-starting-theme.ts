import { useState } from 'react';

import { useThemeId } from '@/hooks/use-look';
import type { ThemeId } from '@/lib/appearance/schema';
import { startingTheme } from '@/lib/appearance/starting-theme';
import type { Version } from '@/lib/words/define';

interface StartingTheme {
  themeFor: (version: Version) => ThemeId;
  choose: (id: ThemeId) => void;
}

/** Onboarding's theme. It follows the version, unless one is chosen now or was chosen before. */
export function useStartingTheme(): StartingTheme {
  const stored = useThemeId();
  const [chosen, choose] = useState<ThemeId>();
  return {
    themeFor: (version) => chosen ?? (stored === 'notebook' ? startingTheme(version) : stored),
    choose,
  };
}
