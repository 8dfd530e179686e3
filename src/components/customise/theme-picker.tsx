/** Every theme in small, in its own colours. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Ring } from '@/components/home/ring';
import { BackgroundPhoto } from '@/components/themes/background-photo';
import { HALFWAY, ThemeScene } from '@/components/themes/theme-scene';
import { isDrawn } from '@/components/themes/use-scene';
import { Icon } from '@/components/ui/icon';
import { PaletteScope } from '@/components/ui/palette-scope';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useTheme } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { THEME_IDS, type ThemeId } from '@/lib/appearance/schema';
import { themeWords } from '@/locales/themes';

const RATIO = 1.7;

interface ThemePickerProps {
  value: ThemeId;
  photoUri?: string | null;
  onChange: (id: ThemeId) => unknown;
}

type TileProps = ThemePickerProps & { id: ThemeId };

function Sample({ id, photoUri }: TileProps): ReactNode {
  if (isDrawn(id)) return <ThemeScene id={id} moment={HALFWAY} ratio={RATIO} />;
  if (id === 'photo' && photoUri)
    return <BackgroundPhoto uri={photoUri} band="middle" ratio={RATIO} />;
  return (
    <View className="items-center justify-end" style={{ aspectRatio: RATIO }}>
      {id === 'photo' ? (
        <Icon name="add-circle-outline" size={44} tone="faint" />
      ) : (
        <Ring percent={62} size={46}>
          {null}
        </Ring>
      )}
    </View>
  );
}

function Tile(tile: TileProps): ReactNode {
  const { id, value, onChange } = tile;
  const t = useWords(themeWords);
  const { palette } = useTheme(id);
  const chosen = id === value;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={t(id)}
      onPress={() => onChange(id)}
      className={`w-[33.3%] border-2 p-0.5 ${chosen ? 'border-accent' : 'border-page'}`}>
      <PaletteScope aria-hidden palette={palette} className="grow border border-rule bg-page">
        <Sample {...tile} />
        <View className="flex-row items-center justify-center gap-1 px-1 pb-2 pt-1">
          {chosen && <Icon name="checkmark" size={14} tone="accent" />}
          <Txt kind="tiny" size={13} maxFontSizeMultiplier={1.25} tone="accent" className="shrink">
            {t(id)}
          </Txt>
        </View>
      </PaletteScope>
    </Tap>
  );
}

export function ThemePicker(picker: ThemePickerProps): ReactNode {
  const t = useWords(themeWords);
  return (
    <View role="radiogroup" aria-label={t('theme')} className="-mx-1 flex-row flex-wrap">
      {THEME_IDS.map((id) => (
        <Tile key={id} id={id} {...picker} />
      ))}
    </View>
  );
}
