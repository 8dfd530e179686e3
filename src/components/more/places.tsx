/** A way from More to a screen, as a tile or as a row. A place's name is its route. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Cells } from '@/components/home/cells';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { moreWords } from '@/locales/more';

const ICONS = {
  leave: 'ticket-outline',
  pay: 'wallet-outline',
  reminders: 'notifications-outline',
  helplines: 'call-outline',
  together: 'people-outline',
  map: 'map-outline',
  customise: 'color-palette-outline',
  widgets: 'apps-outline',
  games: 'game-controller-outline',
  shop: 'gift-outline',
  deals: 'pricetag-outline',
  'soldier-new': 'person-add-outline',
  account: 'person-outline',
  backup: 'archive-outline',
  settings: 'settings-outline',
  about: 'information-circle-outline',
  operator: 'key-outline',
} satisfies Record<string, IconName>;

export type Place = keyof typeof ICONS;

export function PlaceRow({ place }: { place: Place }): ReactNode {
  const t = useWords(moreWords);
  return (
    <Row
      icon={ICONS[place]}
      title={t(place)}
      detail={t(`${place}.detail`)}
      onPress={() => router.push(`/${place}`)}
    />
  );
}

export function PlaceTiles({ places }: { places: Place[] }): ReactNode {
  const t = useWords(moreWords);
  return (
    <Cells ems={6}>
      {places.map((place) => (
        <Tap
          key={place}
          accessibilityHint={t(`${place}.detail`)}
          onPress={() => router.push(`/${place}`)}
          className="grow items-center gap-1.5 px-1 py-3">
          <Icon name={ICONS[place]} size={24} tone="accent" />
          <Txt kind="label" tone="text" className="text-center">
            {t(place)}
          </Txt>
        </Tap>
      ))}
    </Cells>
  );
}
