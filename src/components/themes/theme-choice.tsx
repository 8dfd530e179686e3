/** Onboarding's offer of themes: the chosen one's scene, over a swatch of each. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PaletteScope } from '@/components/ui/palette-scope';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useTheme } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { ThemeId } from '@/lib/appearance/schema';
import { themeWords } from '@/locales/themes';

import { NotebookSample } from './notebook-sample';
import { HALFWAY, SCENE_RATIO, ThemeScene } from './theme-scene';
import { isDrawn } from './use-scene';

/** A photo takes several steps to choose, so it waits for Customise. */
const ICONS = {
  blossom: 'flower',
  bear: 'paw',
  dawn: 'sunny',
  sea: 'boat',
  stars: 'moon',
  letter: 'mail',
  camo: 'shield',
  notebook: 'book',
} as const;
type Offered = keyof typeof ICONS;

interface ThemeChoiceProps {
  value: ThemeId;
  onChange: (id: ThemeId) => void;
}

function Swatch({ id, value, onChange }: ThemeChoiceProps & { id: Offered }): ReactNode {
  const t = useWords(themeWords);
  const { palette, sky } = useTheme(id);
  const chosen = id === value;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={t(id)}
      onPress={() => onChange(id)}
      className="w-1/4">
      <PaletteScope
        palette={palette}
        className="min-h-11 grow flex-row flex-wrap content-center items-center justify-center gap-x-1"
        style={{ backgroundColor: chosen ? palette.accent : sky[0] }}>
        <Icon name={chosen ? 'checkmark' : ICONS[id]} size={14} tone={chosen ? 'card' : 'accent'} />
        <Txt kind="tiny" size={12} tone={chosen ? 'card' : 'text'}>
          {t(id)}
        </Txt>
      </PaletteScope>
    </Tap>
  );
}

export function ThemeChoice(choice: ThemeChoiceProps): ReactNode {
  const t = useWords(themeWords);
  return (
    <View className="bg-page">
      {isDrawn(choice.value) ? (
        <ThemeScene id={choice.value} moment={HALFWAY} />
      ) : (
        <NotebookSample ratio={SCENE_RATIO} />
      )}
      <View role="radiogroup" aria-label={t('theme')} className="flex-row flex-wrap">
        {(Object.keys(ICONS) as Offered[]).map((id) => (
          <Swatch key={id} id={id} {...choice} />
        ))}
      </View>
    </View>
  );
}
