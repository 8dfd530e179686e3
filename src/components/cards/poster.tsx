/** What every card stands on: the theme's sky and scene, and a foot with the app's name. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { momentOn, SCENE_RATIO, SceneArt, ThemeScene } from '@/components/themes/theme-scene';
import { isDrawn } from '@/components/themes/use-scene';
import { useTheme, useThemeId } from '@/hooks/use-look';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { ThemeId } from '@/lib/appearance/schema';
import type { CardShape } from '@/lib/cards/kinds';
import { commonWords } from '@/locales/common';

import { CardText, UnitContext, useUnit } from './card-text';
import { Gomi } from './emblems';

/** These scenes hang from the top edge. The others are landscapes, with the words in their sky. */
const HANGING: ThemeId[] = ['blossom', 'letter', 'camo'];

/** A taller card has a larger scene and larger words. */
const SHAPES: Record<CardShape, { sceneRatio: number; zoom: number }> = {
  '9:16': { sceneRatio: 2.4, zoom: 1.1 },
  '4:5': { sceneRatio: 2.9, zoom: 0.96 },
  '1:1': { sceneRatio: SCENE_RATIO, zoom: 0.78 },
};

interface FootProps {
  shape: CardShape;
  dates?: string;
}

export function Foot({ shape, dates }: FootProps): ReactNode {
  const appName = useWords(commonWords)('appName');
  const unit = useUnit();
  // A story's reply bar covers its lowest part.
  const paddingBottom = (shape === '9:16' ? 44 : 14) * unit;
  return (
    <View
      className={`flex-row items-center ${dates ? 'justify-between' : 'justify-center'}`}
      style={{ paddingHorizontal: 22 * unit, paddingTop: 6 * unit, paddingBottom }}>
      {dates ? (
        <CardText size={10.5} face="plain" tone="faint">
          {dates}
        </CardText>
      ) : null}
      <CardText size={12} face="prose" tone="faint">
        {appName}
      </CardText>
    </View>
  );
}

export function Poster({ children, ...foot }: FootProps & { children: ReactNode }): ReactNode {
  const id = useThemeId();
  const { sky } = useTheme(id);
  const unit = useUnit();
  const moment = momentOn(useSoldier().plan, useToday());
  const { sceneRatio: ratio, zoom } = SHAPES[foot.shape];
  const words = (
    <View
      className="flex-1 items-center justify-center"
      style={{ paddingHorizontal: (isDrawn(id) ? 24 : 8) * unit }}>
      <UnitContext value={unit * zoom}>{children}</UnitContext>
    </View>
  );

  function body(): ReactNode {
    if (!isDrawn(id)) {
      const margins = {
        marginHorizontal: 22 * unit,
        marginTop: (foot.shape === '9:16' ? 64 : 22) * unit,
        marginBottom: 4 * unit,
      };
      return (
        <View
          className="flex-1 border border-accent bg-card"
          style={[margins, { padding: 4 * unit }]}>
          <View className="flex-1 border border-rule">
            {words}
            <Gomi character={moment.character} size={(310 / ratio) * unit} />
          </View>
        </View>
      );
    }
    if (HANGING.includes(id)) {
      return (
        <>
          <ThemeScene follows id={id} moment={moment} ratio={ratio} />
          {words}
        </>
      );
    }
    return (
      <View className="flex-1" style={{ paddingTop: 18 * unit * zoom }}>
        <LinearGradient
          colors={sky}
          style={{ position: 'absolute', top: 0, left: 0, right: 0, bottom: 4 * unit }}
        />
        {words}
        <SceneArt follows id={id} moment={moment} ratio={ratio} />
      </View>
    );
  }

  return (
    <>
      {body()}
      <Foot {...foot} />
    </>
  );
}
