/** The way to everything that is neither a tab nor a button on Home. */
import { type ReactNode, useState } from 'react';

import { MessengerRow } from '@/components/messenger/messenger-row';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Panes, Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';
import { useWhose } from '@/hooks/use-soldier';
import { useVersion, useWords } from '@/hooks/use-words';
import { moreWords } from '@/locales/more';

import { type Place, PlaceRow, PlaceTiles } from './places';

const GROUPS = {
  together: ['together', 'map'],
  service: ['leave', 'pay', 'helplines'],
  look: ['customise', 'widgets', 'reminders'],
  fun: ['games', 'shop', 'deals'],
  app: ['account', 'settings', 'backup', 'soldier-new', 'about'],
} satisfies Record<string, Place[]>;

const FOR_PARENTS: Place[] = ['together', 'reminders', 'map', 'helplines', 'settings'];

const rows = (places: Place[]): ReactNode[] =>
  places.map((place) => <PlaceRow key={place} place={place} />);

function Group({ name, children }: { name: keyof typeof GROUPS; children?: ReactNode }): ReactNode {
  const t = useWords(moreWords);
  return (
    <Section title={t(`group.${name}`)}>
      <Card ruled>
        {name === 'app' ? rows(GROUPS.app) : <PlaceTiles places={GROUPS[name]} />}
        {children}
      </Card>
    </Section>
  );
}

function ParentPlaces({ last }: { last: ReactNode }): ReactNode {
  const t = useWords(moreWords);
  const [all, setAll] = useState(false);
  const others = Object.values(GROUPS)
    .flat()
    .filter((place) => !FOR_PARENTS.includes(place));
  return (
    <>
      <Card ruled>{rows(FOR_PARENTS)}</Card>
      <Button
        icon={all ? 'chevron-up' : 'chevron-down'}
        label={t(all ? 'fewer' : 'others')}
        onPress={() => setAll(!all)}
      />
      {all && (
        <Card ruled>
          <MessengerRow />
          {rows(others)}
          {last}
        </Card>
      )}
    </>
  );
}

export function MoreScreen(): ReactNode {
  const t = useWords(moreWords);
  const whose = useWhose();
  const parent = useVersion() === 'parent';
  const operator = useAccount()?.operator && <PlaceRow place="operator" />;
  return (
    <Screen tab wide={!parent} eyebrow={whose} title={t('title')}>
      {parent ? (
        <ParentPlaces last={operator} />
      ) : (
        <Panes>
          <>
            <Group name="together">
              <MessengerRow />
            </Group>
            <Group name="service" />
            <Group name="look" />
          </>
          <>
            <Group name="fun" />
            <Group name="app">{operator}</Group>
          </>
        </Panes>
      )}
    </Screen>
  );
}
