/** A theme's drawing, alone or under its sky. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useScheme, useTheme } from '@/hooks/use-look';
import { characterOn } from '@/lib/appearance/character';
import type { Day } from '@/lib/dates/day';
import { progressOn, type ServicePlan } from '@/lib/service';

import type { SceneProps } from './scenes/types';
import { type DrawnThemeId, useScene } from './use-scene';

const WIDTH = 360;
const HEIGHT = 100;
export const SCENE_RATIO = WIDTH / HEIGHT;

/** The point of the service that a scene shows. */
export type Moment = Pick<SceneProps, 'share' | 'character'>;

/** For samples: halfway, whatever travels is in the middle. */
export const HALFWAY: Moment = {
  share: 0.5,
  character: { stage: 'ace', outfit: 'olive', rank: null },
};

export const momentOn = (plan: ServicePlan, day: Day): Moment => ({
  share: progressOn(plan, day).percent / 100,
  character: characterOn(plan, day),
});

interface ThemeSceneProps {
  id: DrawnThemeId;
  moment: Moment;
  /** Width ÷ height. A narrower frame than the scene's own shows its middle. */
  ratio?: number;
  /** Shows instead the end of the scene where the story now is. */
  follows?: boolean;
}

export function SceneArt({ id, moment, ratio = SCENE_RATIO, follows }: ThemeSceneProps): ReactNode {
  const art = useScene(id);
  const night = useScheme() === 'night';
  const { palette } = useTheme(id);
  const width = HEIGHT * ratio;
  const focus = follows && art?.focus ? art.focus(moment.share) : 0.5;
  return (
    <View aria-hidden className="w-full" style={{ aspectRatio: ratio }}>
      {art && (
        <View testID={`scene-${id}`} className="absolute inset-0">
          <Svg
            width="100%"
            height="100%"
            viewBox={`${(WIDTH - width) * focus} 0 ${width} ${HEIGHT}`}
            preserveAspectRatio="xMidYMid slice">
            <art.Scene
              {...moment}
              ground={palette.page}
              pick={(byDay, byNight) => (night ? byNight : byDay)}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

export function ThemeScene(scene: ThemeSceneProps): ReactNode {
  const { sky } = useTheme(scene.id);
  return (
    <View>
      {/* It stops short of the lower edge, where a rounded-off pixel would show it as a line. */}
      <LinearGradient colors={sky} style={{ position: 'absolute', width: '100%', height: '96%' }} />
      <SceneArt {...scene} />
    </View>
  );
}
