/** What waits for the user's answer, and who changed what in the last 30 days. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RequestState } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { textColumn, Txt } from '@/components/ui/txt';
import { useChanges } from '@/hooks/spaces/use-changes';
import { useSpace } from '@/hooks/spaces/use-space';
import { useAccount } from '@/hooks/use-account';
import { useAgo } from '@/hooks/use-ago';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { RecentChange } from '@/lib/api/spaces';
import { kindOf } from '@/lib/spaces/records';
import type { Space } from '@/lib/spaces/state';
import { changeWords } from '@/locales/changes';
import { togetherWords } from '@/locales/together';

import { ChangeLines } from './comparison';
import { Questions } from './questions';
import { recordName } from './record-lines';
import { OutOfReach } from './standing-cards';

const PAGE = 30;
const TONES = { added: 'accent', edited: 'visit', deleted: 'danger' } as const;

function ChangeRow({
  change,
  putBack,
}: {
  change: RecentChange;
  putBack?: () => unknown;
}): ReactNode {
  const t = useWords(changeWords);
  const ago = useAgo();
  const { key, at, by, before, after } = change;
  const name = recordName(kindOf(key), after ?? before, useLanguage());
  const act = !before ? 'added' : after ? 'edited' : 'deleted';
  return (
    <View className="gap-1 px-4 pb-1 pt-3" testID="change">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Txt kind="prose" style={textColumn(96)}>
          {name}
        </Txt>
        <Tag tone={TONES[act]} label={t(act)} />
      </View>
      <ChangeLines kind={kindOf(key)} before={before} after={after} />
      <View className="min-h-11 flex-row flex-wrap items-center justify-end">
        <Txt kind="caption" style={textColumn(96)}>
          {by?.displayName ?? t('someoneGone')} · {ago(at)}
        </Txt>
        {putBack && (
          <Button
            kind="quiet"
            className="-mr-4"
            icon="arrow-undo-outline"
            label={t('putBack')}
            spoken={t('putBack.spoken', { name })}
            onPress={putBack}
          />
        )}
      </View>
    </View>
  );
}

function RecentChanges({ space }: { space: Space }): ReactNode {
  const t = useWords(changeWords);
  const { remote, putBackOf } = useChanges(space);
  const [shown, setShown] = useState(PAGE);
  return (
    <Section title={t('recent')}>
      <RequestState remote={remote}>
        {({ items }) =>
          items.length ? (
            <Card ruled>
              {items.slice(0, shown).map((change) => (
                <ChangeRow key={change.id} change={change} putBack={putBackOf(change)} />
              ))}
              {items.length > shown && (
                <Button kind="quiet" label={t('older')} onPress={() => setShown(shown + PAGE)} />
              )}
            </Card>
          ) : (
            <Empty icon="time-outline" title={t('none')} message={t('none.detail')} />
          )
        }
      </RequestState>
    </Section>
  );
}

export function ChangesScreen(): ReactNode {
  const t = useWords(changeWords);
  const together = useWords(togetherWords);
  const me = useAccount();
  const whose = useWhose();
  const space = useSpace(useSoldier().soldier.id);
  const start = { label: together('title'), onPress: () => router.replace('/together') };
  return (
    <Screen eyebrow={whose} title={together('changes')}>
      {!space && <Empty icon="people-outline" title={t('unshared')} action={start} />}
      {space && <Questions space={space} />}
      {space &&
        (space.uid === me?.uid ? <RecentChanges space={space} /> : <OutOfReach space={space} />)}
    </Screen>
  );
}
