/** A theme's ground and scene, with its colours in force for whatever stands below the scene. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { PaletteScope } from '@/components/ui/palette-scope';
import { type DrawnThemeId, PHOTO_WINDOW, THEMES } from '@/constants/themes';
import { characterOn } from '@/lib/appearance/character';
import type { Day } from '@/lib/dates/day';
import { progressOn, type ServicePlan } from '@/lib/service';

import { Ground } from './grounds';
import { BlossomScene, LetterScene, TagsScene } from './keepsakes';
import { BearScene, DawnScene, type SceneProps, SeaScene, StarsScene } from './landscapes';

const SCENES: Record<DrawnThemeId, ComponentType<SceneProps> | null> = {
  bear: BearScene,
  blossom: BlossomScene,
  dawn: DawnScene,
  sea: SeaScene,
  stars: StarsScene,
  letter: LetterScene,
  camo: TagsScene,
  photo: null,
};

const WIDTH = 360;
const HEIGHT = 100;
/** A thumbnail shows the middle of the scene, this many times as wide as it is high. */
export const THUMBNAIL_RATIO = 1.8;

interface ThemePanelProps {
  id: DrawnThemeId;
  plan: ServicePlan;
  today: Day;
  thumbnail?: boolean;
  children: ReactNode;
}

export function ThemePanel({ id, plan, today, thumbnail, children }: ThemePanelProps): ReactNode {
  const { palette, ground, sky } = THEMES[id];
  const Scene = SCENES[id];
  const width = thumbnail ? HEIGHT * THUMBNAIL_RATIO : WIDTH;
  // Halfway through the service, whatever travels is in the middle.
  const share = thumbnail ? 0.5 : progressOn(plan, today).percent / 100;
  return (
    <PaletteScope
      palette={palette}
      testID={thumbnail ? undefined : `theme-${id}`}
      className="overflow-hidden"
      style={{ backgroundColor: ground[0] }}>
      <View aria-hidden className="absolute inset-0">
        {!(thumbnail && sky) && <Ground id={id} />}
      </View>
      <View
        aria-hidden
        style={{ aspectRatio: Scene || thumbnail ? width / HEIGHT : 1 / PHOTO_WINDOW }}>
        {sky && <LinearGradient colors={sky} style={{ height: '90%' }} />}
        {Scene && (
          <View className="absolute inset-0">
            <Svg
              width="100%"
              height="100%"
              viewBox={`${(WIDTH - width) / 2} 0 ${width} ${HEIGHT}`}
              preserveAspectRatio="xMidYMid slice">
              <Scene share={share} character={characterOn(plan, today)} ground={ground[0]} />
            </Svg>
          </View>
        )}
      </View>
      {children}
      <View pointerEvents="none" className="absolute inset-0 border border-rule" />
    </PaletteScope>
  );
}
