import { type ReactNode, useEffect, useState } from 'react';

import type { ThemeId } from '@/lib/appearance/schema';

import type { SceneProps } from './scenes/types';

export type DrawnThemeId = Exclude<ThemeId, 'notebook' | 'photo'>;

interface SceneModule {
  Scene: (props: SceneProps) => ReactNode;
  /** Where a narrow frame should look, from 0 at the left to 1 at the right. The middle otherwise. */
  focus?: (share: number) => number;
  /** The character by himself. Importing him directly would move him into the first load. */
  Bear?: (character: SceneProps['character']) => ReactNode;
}

const LOADERS: Record<DrawnThemeId, () => Promise<SceneModule>> = {
  bear: () => import('./scenes/bear'),
  blossom: () => import('./scenes/blossom'),
  dawn: () => import('./scenes/dawn'),
  sea: () => import('./scenes/sea'),
  stars: () => import('./scenes/stars'),
  letter: () => import('./scenes/letter'),
  camo: () => import('./scenes/camo'),
};

export const isDrawn = (id: ThemeId): id is DrawnThemeId => id in LOADERS;

const arrived = new Map<DrawnThemeId, SceneModule>();

/** A theme's drawing, fetched when it is first shown. Until then, or if that fails, the sky is empty. */
export function useScene(id: DrawnThemeId): SceneModule | undefined {
  const [known, setKnown] = useState(() => new Map(arrived));

  useEffect(() => {
    if (known.has(id)) return;
    LOADERS[id]().then(
      (scene) => setKnown(new Map(arrived.set(id, scene))),
      () => undefined
    );
  }, [id, known]);

  return known.get(id);
}
