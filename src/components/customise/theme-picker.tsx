/** Every theme in small, drawn for this soldier on this day. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Ring } from '@/components/home/ring';
import { THUMBNAIL_RATIO, ThemePanel } from '@/components/themes/theme-panel';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { THEME_IDS, type ThemeId } from '@/lib/appearance/schema';
import { formatDDay } from '@/lib/dates/format';
import { progressOn } from '@/lib/service';
import { customiseWords } from '@/locales/customise';

function Thumbnail({ id, hasPhoto }: { id: ThemeId; hasPhoto: boolean }): ReactNode {
  const { plan } = useSoldier();
  const today = useToday();
  const { countdown, percent } = progressOn(plan, today);
  const dDay = (
    <Txt kind="hero" size={17} tone="accent" className="px-2 pb-2 pt-1">
      {formatDDay(countdown)}
    </Txt>
  );

  if (id === 'notebook') {
    return (
      <View className="bg-card">
        <View className="items-end justify-end pr-2" style={{ aspectRatio: THUMBNAIL_RATIO }}>
          <Ring percent={percent} size={42}>
            {null}
          </Ring>
        </View>
        {dDay}
        <View className="absolute inset-0 border border-rule" />
      </View>
    );
  }
  return (
    <ThemePanel thumbnail id={id} plan={plan} today={today}>
      {id === 'photo' && !hasPhoto && (
        <View className="absolute inset-x-0 top-1/4 items-center">
          <Icon name="add-circle-outline" size={26} />
        </View>
      )}
      {dDay}
    </ThemePanel>
  );
}

interface ThemePickerProps {
  value: ThemeId;
  hasPhoto: boolean;
  onChange: (id: ThemeId) => unknown;
}

export function ThemePicker({ value, hasPhoto, onChange }: ThemePickerProps): ReactNode {
  const t = useWords(customiseWords);
  return (
    <View role="radiogroup" aria-label={t('theme')} className="-mx-1 flex-row flex-wrap gap-y-1.5">
      {THEME_IDS.map((id) => {
        const chosen = id === value;
        return (
          <Tap
            key={id}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`theme.${id}`)}
            onPress={() => onChange(id)}
            className="w-[33.3%]">
            <View
              aria-hidden
              className={`border-2 p-0.5 ${chosen ? 'border-text' : 'border-page'}`}>
              <Thumbnail id={id} hasPhoto={hasPhoto} />
            </View>
            <View className="flex-row items-center justify-center gap-1">
              {chosen && <Icon name="checkmark" size={14} />}
              <Txt
                kind="tiny"
                size={13}
                maxFontSizeMultiplier={1.25}
                tone={chosen ? 'text' : 'faint'}
                className="shrink">
                {t(`theme.${id}`)}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
