/** Beside the map: the distance, the weather at both ends, and what is still to be placed. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Aside, Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { usePinWeather } from '@/hooks/map/use-pin-weather';
import type { Pins } from '@/hooks/map/use-pins';
import { useDevice } from '@/hooks/use-device';
import { useMinute } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { distanceKm } from '@/lib/map/globe';
import { type End, ENDS } from '@/lib/map/places';
import { formatKm, walkOf, weatherRemark } from '@/lib/map/remarks';
import { commonWords } from '@/locales/common';

import { EndSummary } from './end-summary';
import { useMapWords } from './use-map-words';

const WEATHER_SOURCE = 'https://open-meteo.com/';

function Distance({ km }: { km: number }): ReactNode {
  const t = useMapWords();
  const { unit, count } = walkOf(km);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3 py-2.5">
      <View className="shrink">
        <Txt kind="label">{t('distance')}</Txt>
        <Txt kind="caption">{t(`walk.${unit}`, { count })}</Txt>
      </View>
      <Txt kind="hero" tone="accent" size={36} testID="distance">
        {formatKm(km)}
        <Txt kind="figure" tone="accent" size={17}>
          km
        </Txt>
      </Txt>
    </View>
  );
}

interface BetweenPanelProps {
  pins: Pins;
  labels: Record<End, string>;
  onPlace: (end: End) => void;
}

export function BetweenPanel({
  pins: { at, search, locate },
  labels,
  onPlace,
}: BetweenPanelProps): ReactNode {
  const t = useMapWords();
  const common = useWords(commonWords);
  const { links } = useDevice();
  const { own, unit } = at;
  const calls = { own: usePinWeather(own), unit: usePinWeather(unit) };
  const remark = weatherRemark(unit?.weather, own?.weather, new Date(useMinute()));
  const problem = search === 'locating' ? undefined : search;
  const missing = unit ? !own && !problem && 'own' : 'unit';
  // That the server has no weather is said under each pin, and needs no banner.
  const failed = ENDS.map((end) => calls[end]).find(
    ({ error }) => error && error.code !== 'weatherUnavailable'
  );
  const retry = (): Promise<unknown> => Promise.all(ENDS.map((end) => calls[end].refetch()));

  function lackAt(end: End): string {
    if (at[end]) return calls[end].fetching ? common('loading') : t('noWeather');
    return t(end === 'own' && search === 'locating' ? 'locating' : 'noPin');
  }

  const summary = (end: End): ReactNode => (
    <EndSummary
      end={end}
      label={labels[end]}
      pin={at[end]}
      lack={lackAt(end)}
      onPlace={() => onPlace(end)}
    />
  );

  return (
    <>
      {problem && (
        <Notice
          kind="warning"
          icon="location-outline"
          text={t(problem)}
          action={{ label: t('byHand'), onPress: () => onPlace('own') }}
        />
      )}
      <RequestNotice remote={failed && { ...failed, refetch: retry }} />
      <Card ruled accent={!problem}>
        {own && unit ? (
          <Distance km={distanceKm(own, unit)} />
        ) : (
          <View className="gap-3 p-3">
            <Txt kind="prose">{t('invitation')}</Txt>
            {missing && (
              <Button kind="main" label={t(`place.${missing}`)} onPress={() => onPlace(missing)} />
            )}
          </View>
        )}
        <View className="flex-row">
          {summary('own')}
          <View className="w-px bg-rule" />
          {summary('unit')}
        </View>
      </Card>
      {remark && (
        <Aside>
          {t(`remark.${remark.about}`, { name: labels.unit, degrees: remark.degrees ?? 0 })}
        </Aside>
      )}
      <Button
        icon="locate-outline"
        label={t('locate')}
        busy={search === 'locating'}
        onPress={locate}
      />
      {problem === 'denied' && links.openSettings && (
        <Button label={common('openSettings')} onPress={links.openSettings} />
      )}
      {!unit && <Txt kind="caption">{t('privacy')}</Txt>}
      {(own?.weather ?? unit?.weather) && (
        <Tap
          role="link"
          onPress={() => links.openPage(WEATHER_SOURCE)}
          className="-my-3 min-h-11 justify-center self-start">
          <Txt kind="caption" size={11}>
            {t('weatherCredit')}
          </Txt>
        </Tap>
      )}
    </>
  );
}
