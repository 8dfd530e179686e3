/** The top of Home: the theme's scene or the user's photo. No words stand on either. */
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme, useThemeId } from '@/hooks/use-look';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useAppSelector } from '@/hooks/use-store';
import { HOME_PHOTO_RATIO } from '@/lib/appearance/photo-band';
import type { Day } from '@/lib/dates/day';
import type { ServicePlan } from '@/lib/service';

import { BackgroundPhoto } from './background-photo';
import { momentOn, ThemeScene } from './theme-scene';
import { isDrawn } from './use-scene';

/** In a wider window the scene would be too tall from edge to edge, so it is framed instead. */
const WIDEST_BLEED = 520;

const useBleeds = (): boolean => useWindowDimensions().width <= WIDEST_BLEED;

/** The colour behind Home's title, where the scene's sky runs up into it. */
export function useSky(): string | undefined {
  const { sky } = useTheme(useThemeId());
  return useBleeds() ? sky[0] : undefined;
}

function PhotoScene({ onSettled }: { onSettled?: () => void }): ReactNode {
  const { backgroundName, backgroundBand } = useAppSelector((state) => state.appearance);
  const uri = useMediaUri(backgroundName);
  useEffect(() => {
    if (uri === null) onSettled?.();
  }, [uri, onSettled]);

  if (uri === undefined)
    return <View className="bg-sunk" style={{ aspectRatio: HOME_PHOTO_RATIO }} />;
  return (
    uri && (
      <BackgroundPhoto
        uri={uri}
        band={backgroundBand}
        ratio={HOME_PHOTO_RATIO}
        onSettled={onSettled}
      />
    )
  );
}

interface HomeSceneProps {
  plan: ServicePlan;
  today: Day;
}

/** The scene with no frame. `onPhotoSettled` lets a capture wait for the photo. */
export function ChosenScene({
  plan,
  today,
  onPhotoSettled,
}: HomeSceneProps & { onPhotoSettled?: () => void }): ReactNode {
  const id = useThemeId();
  if (isDrawn(id)) return <ThemeScene id={id} moment={momentOn(plan, today)} />;
  return id === 'photo' && <PhotoScene onSettled={onPhotoSettled} />;
}

export function HomeScene(props: HomeSceneProps): ReactNode {
  const id = useThemeId();
  const bleeds = useBleeds();
  if (id === 'notebook') return null;
  // A drawing ends in the page's own colour, so what follows can stand closer.
  const edges = `-mx-4 -mt-1 ${isDrawn(id) ? '-mb-2' : ''}`;
  return (
    <View testID={`theme-${id}`} className={bleeds ? edges : 'border border-rule'}>
      <ChosenScene {...props} />
    </View>
  );
}
