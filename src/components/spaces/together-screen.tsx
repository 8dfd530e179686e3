/** Who shares the dates of the soldier on screen, and every way into and out of that. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useMatters } from '@/hooks/spaces/use-matters';
import { useSpace } from '@/hooks/spaces/use-space';
import { useSpaceActs } from '@/hooks/spaces/use-space-acts';
import { useAccount } from '@/hooks/use-account';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { mayEdit } from '@/lib/spaces/access';
import { agreedTo } from '@/lib/spaces/offers';
import { sharedName } from '@/lib/spaces/outbox';
import { linkedHalf, otherHalf } from '@/lib/spaces/roster';
import type { Space } from '@/lib/spaces/state';
import { togetherWords } from '@/locales/together';

import { Members, SyncStanding } from './members';
import { SharedNameDialog } from './shared-name';
import { OutOfReach, Unshared } from './standing-cards';
import { MatterNotice } from './together-notice';
import { LinkUpgrade, PairUpgrade } from './upgrade-offers';
import { WaitingNotices } from './waiting-notice';
import { WaysIn } from './ways-in';

const SETTLED_ELSEWHERE = ['questions', 'arrived', 'offer'];

function People({ space }: { space: Space }): ReactNode {
  const t = useWords(togetherWords);
  const unlinked = linkedHalf(space) ? undefined : otherHalf(space);
  return (
    <>
      <Members space={space} />
      <View className="-mt-3">
        <SyncStanding space={space} />
      </View>
      {unlinked && (
        <Notice
          icon="heart-outline"
          text={t('unlinked', { name: unlinked.displayName })}
          action={{ label: t('unlinked.action'), onPress: () => router.push('/account') }}
        />
      )}
    </>
  );
}

function ReceivedRow(): ReactNode {
  const t = useWords(togetherWords);
  return (
    <Row icon="mail-open-outline" title={t('received')} onPress={() => router.push('/join')} />
  );
}

function Upkeep({ space }: { space: Space }): ReactNode {
  const t = useWords(togetherWords);
  const { quit } = useSpaceActs(space);
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Card ruled>
        <Row
          icon="time-outline"
          title={t('changes')}
          detail={t('changes.detail')}
          onPress={() => router.push('/changes')}
        />
        {mayEdit(space, 'service') && (
          <Row
            icon="create-outline"
            title={t('name')}
            detail={sharedName(space)}
            onPress={() => setRenaming(true)}
          />
        )}
        <ReceivedRow />
      </Card>
      <Button kind="danger" icon="exit-outline" label={t('quit.button')} onPress={quit} />
      {renaming && <SharedNameDialog space={space} onClose={() => setRenaming(false)} />}
    </>
  );
}

export function TogetherScreen(): ReactNode {
  const t = useWords(togetherWords);
  const me = useAccount();
  const whose = useWhose();
  const { soldier } = useSoldier();
  const space = useSpace(soldier.id);
  const matters = useMatters().matters.filter(({ kind }) => SETTLED_ELSEWHERE.includes(kind));
  const own = space?.uid === me?.uid ? space : undefined;
  const mayShare = space === own && !soldier.followedToken;

  return (
    <Screen wide eyebrow={whose} title={t('title')}>
      <RequestNotice />
      {matters.map((matter, index) => (
        <MatterNotice key={index} matter={matter} />
      ))}
      <WaitingNotices />
      <Panes>
        <>
          {!space && <Unshared soldier={soldier} />}
          {space && !own && <OutOfReach space={space} />}
          {own && (agreedTo(own) ? <People space={own} /> : <LinkUpgrade />)}
          <PairUpgrade />
        </>
        <>
          {mayShare && <WaysIn soldier={soldier} space={own} />}
          {own ? (
            <Upkeep space={own} />
          ) : (
            <Card ruled>
              {mayShare && (
                <Row
                  icon="cloud-outline"
                  title={t('keep')}
                  detail={t('keep.detail')}
                  onPress={() => router.push('/keep')}
                />
              )}
              <ReceivedRow />
            </Card>
          )}
        </>
      </Panes>
    </Screen>
  );
}
