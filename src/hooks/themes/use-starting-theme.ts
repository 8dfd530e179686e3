import { useState } from 'react';

import { useThemeId } from '@/hooks/use-look';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { ThemeId } from '@/lib/appearance/schema';
import { startingTheme } from '@/lib/appearance/starting-theme';
import type { Version } from '@/lib/words/define';
import { appearanceChanged } from '@/stores/slices/appearance';
import { selectSoldiers } from '@/stores/slices/soldiers';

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

/** Gives onboarding's theme to someone who comes in another way. Whoever has a soldier keeps theirs. */
export function useThemeForNewcomer(): (version: Version) => void {
  const dispatch = useAppDispatch();
  const { themeFor } = useStartingTheme();
  const isNew = useAppSelector(selectSoldiers).length === 0;
  return (version) => {
    if (isNew) dispatch(appearanceChanged({ themeId: themeFor(version) }));
  };
}
