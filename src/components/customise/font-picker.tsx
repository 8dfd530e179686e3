import type { ReactNode } from 'react';
import { Image, type ImageRequireSource, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { usePalette } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { FONT_IDS, type FontId } from '@/lib/appearance/schema';
import { customiseWords } from '@/locales/customise';

/** Pictures of one line, so that a font can be seen without being loaded. */
const SPECIMENS: Record<FontId, ImageRequireSource> = {
  notebook: require('@/assets/fonts/specimens/GowunBatang.png'),
  pretendard: require('@/assets/fonts/specimens/Pretendard.png'),
  gowunDodum: require('@/assets/fonts/specimens/GowunDodum.png'),
  jua: require('@/assets/fonts/specimens/Jua.png'),
  doHyeon: require('@/assets/fonts/specimens/DoHyeon.png'),
  gaegu: require('@/assets/fonts/specimens/Gaegu.png'),
};
const SPECIMEN_SIZE = { width: 190, height: 28 };

interface FontPickerProps {
  value: FontId;
  onChange: (id: FontId) => unknown;
}

export function FontPicker({ value, onChange }: FontPickerProps): ReactNode {
  const t = useWords(customiseWords);
  const palette = usePalette();
  return (
    <Card ruled role="radiogroup" aria-label={t('font')}>
      {FONT_IDS.map((id) => {
        const chosen = id === value;
        return (
          <Tap
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(id)}
            className="flex-row items-center gap-3 px-4 py-2">
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              tone={chosen ? 'accent' : 'faint'}
            />
            <View className="flex-1">
              <View aria-hidden>
                <Image source={SPECIMENS[id]} tintColor={palette.text} style={SPECIMEN_SIZE} />
              </View>
              <Txt kind="caption">{t(`font.${id}`)}</Txt>
            </View>
          </Tap>
        );
      })}
    </Card>
  );
}
