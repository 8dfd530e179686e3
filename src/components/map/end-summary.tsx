/** One end of the line: who is there, near which town, and under what sky. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { useAgo } from '@/hooks/use-ago';
import { useLanguage } from '@/hooks/use-words';
import type { Condition, Weather } from '@/lib/api/weather';
import type { End, Pin } from '@/lib/map/places';
import { formatCoarse } from '@/lib/map/remarks';
import { townNear } from '@/lib/map/towns';

import { PinPicture } from './marks';
import { useMapWords } from './use-map-words';

const SKIES: Record<Condition, { name: IconName; tone: Tone }> = {
  clear: { name: 'sunny-outline', tone: 'leave' },
  cloud: { name: 'cloudy-outline', tone: 'faint' },
  fog: { name: 'reorder-three-outline', tone: 'faint' },
  drizzle: { name: 'water-outline', tone: 'visit' },
  rain: { name: 'rainy-outline', tone: 'visit' },
  snow: { name: 'snow-outline', tone: 'visit' },
  thunder: { name: 'thunderstorm-outline', tone: 'visit' },
};

function Sky({ tempC, condition, fetchedAt }: Weather): ReactNode {
  const t = useMapWords();
  const ago = useAgo();
  return (
    <View className="pt-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {condition && <Icon {...SKIES[condition]} size={24} />}
        {tempC !== null && <Txt kind="figure">{`${Math.round(tempC)}°C`}</Txt>}
        {condition && <Txt>{t(condition)}</Txt>}
      </View>
      <Txt kind="caption">{t('weatherAt', { when: ago(fetchedAt) })}</Txt>
    </View>
  );
}

interface EndSummaryProps {
  end: End;
  label: string;
  pin: Pin | undefined;
  /** Says why there is no pin, or no weather. */
  lack: string;
  onPlace: () => void;
}

export function EndSummary({ end, label, pin, lack, onPlace }: EndSummaryProps): ReactNode {
  const t = useMapWords();
  const language = useLanguage();
  const town = pin && townNear(pin);
  return (
    <View testID={`end-${end}`} className="flex-1 pb-3 pl-3">
      <View className="min-h-11 flex-row items-center gap-1.5">
        <PinPicture end={end} height={20} />
        <Txt kind="prose" numberOfLines={2} className="min-w-0 flex-1 py-1.5">
          {label}
        </Txt>
        {pin && (
          <IconButton
            icon="create-outline"
            tone="faint"
            label={t(`move.${end}`)}
            onPress={onPlace}
          />
        )}
      </View>
      <View className="-mt-1.5 pr-3">
        {pin && (
          <Txt kind="caption">{town ? t('near', { town: town[language] }) : formatCoarse(pin)}</Txt>
        )}
        {pin?.weather ? <Sky {...pin.weather} /> : <Txt kind="caption">{lack}</Txt>}
      </View>
    </View>
  );
}
