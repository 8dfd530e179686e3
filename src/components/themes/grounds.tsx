/** What lies behind a theme's text: a gradient, camouflage, or the user's photo under a shade. */
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { box, repeat } from '@/components/art/shapes';
import { type DrawnThemeId, PHOTO_SHADE, type Stops, THEMES } from '@/constants/themes';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useAppSelector } from '@/hooks/use-store';
import { chance } from '@/lib/games/chance';

import { Photo } from './photo';

/** Lets a capture wait for the photo. */
export const PhotoSettledContext = createContext<(() => void) | undefined>(undefined);

const shade = (share: number): string =>
  THEMES.photo.ground[0] +
  Math.ceil(share * 255)
    .toString(16)
    .padStart(2, '0');

const [TOP, NEXT, ...REST] = PHOTO_SHADE.opacity;
const SHADES: Stops = [shade(TOP), shade(NEXT), ...REST.map(shade)];

export function PhotoShade(): ReactNode {
  return (
    <LinearGradient colors={SHADES} locations={PHOTO_SHADE.at} style={StyleSheet.absoluteFill} />
  );
}

function PhotoGround(): ReactNode {
  const uri = useMediaUri(useAppSelector((state) => state.appearance.backgroundName));
  const onSettled = use(PhotoSettledContext);
  useEffect(() => {
    if (uri === null) onSettled?.();
  }, [uri, onSettled]);
  return (
    <View className="aspect-square w-full bg-sunk">
      {uri && <Photo uri={uri} onSettled={onSettled} />}
      <PhotoShade />
    </View>
  );
}

const WEAVE = 60;

/** Clusters of small blocks, on a square of `WEAVE` threads. */
function blotches(seed: number): string {
  const roll = (place: number, sides: number): number => Math.floor(chance(seed, place) * sides);
  return repeat(220, (block) => {
    const cluster = -2 - 2 * Math.floor(block / 5);
    const x = roll(cluster, WEAVE) + roll(block * 4, 7) - 4;
    const y = roll(cluster - 1, WEAVE) + roll(block * 4 + 1, 4) - 2;
    return box(x, y, 1 + roll(block * 4 + 2, 4), 1 + roll(block * 4 + 3, 2));
  });
}

function Camouflage(): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WEAVE} ${WEAVE}`}
      preserveAspectRatio="xMidYMin slice">
      {THEMES.camo.ground.slice(1).map((colour, seed) => (
        <Path key={colour} d={blotches(seed)} fill={colour} />
      ))}
    </Svg>
  );
}

export function Ground({ id }: { id: DrawnThemeId }): ReactNode {
  if (id === 'photo') return <PhotoGround />;
  if (id === 'camo') return <Camouflage />;
  const { ground } = THEMES[id];
  // The first colour holds for as far down as the scene reaches.
  return <LinearGradient colors={[ground[0], ...ground]} style={StyleSheet.absoluteFill} />;
}
