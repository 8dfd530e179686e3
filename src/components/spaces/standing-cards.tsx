/** How a soldier who is not syncing here stands: never shared, no longer, or under another account. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { RemoveButton } from '@/components/profile/remove-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useSpaceActs } from '@/hooks/spaces/use-space-acts';
import { useAccount } from '@/hooks/use-account';
import { useGoBack } from '@/hooks/use-go-back';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { AUDIENCES } from '@/lib/spaces/audience';
import type { Space } from '@/lib/spaces/state';
import { audienceWords } from '@/locales/audience';
import { togetherWords } from '@/locales/together';
import { partingRead, selectPartingOf } from '@/stores/slices/spaces';

import { AskCard } from './ask-card';
import { AUDIENCE_ICONS } from './sharing-mark';

function Intro({ soldier }: { soldier: Soldier }): ReactNode {
  const t = useWords(togetherWords);
  const audienceName = useWords(audienceWords);
  const audiences = AUDIENCES.filter((each) => each !== 'couple' || soldier.version !== 'parent');
  return (
    <Card>
      <View className="gap-1">
        <Txt kind="heading">{t('intro')}</Txt>
        <Txt kind="caption">{t('intro.detail')}</Txt>
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        {audiences.map((audience) => (
          <View key={audience} className="flex-row items-center gap-1.5">
            <Icon name={AUDIENCE_ICONS[audience]} size={18} tone="accent" />
            <Txt kind="strong" size={14}>
              {audienceName(audience)}
            </Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function Unshared({ soldier }: { soldier: Soldier }): ReactNode {
  const t = useWords(togetherWords);
  const save = useSave();
  const goBack = useGoBack();
  const parting = useAppSelector((state) => selectPartingOf(state, soldier.id));
  if (!parting) {
    return soldier.followedToken ? (
      <Notice icon="link-outline" text={t('followed')} />
    ) : (
      <Intro soldier={soldier} />
    );
  }
  return (
    <AskCard title={t(`parted.${parting.reason}`)} detail={t('parted.detail')}>
      {!parting.told && (
        <Txt kind="caption" tone="leave">
          {t('untold')}
        </Txt>
      )}
      <Button label={t('parted.keep')} onPress={() => save(partingRead(soldier.id))} />
      <RemoveButton soldier={soldier} onRemoved={goBack} />
    </AskCard>
  );
}

export function OutOfReach({ space }: { space: Space }): ReactNode {
  const t = useWords(togetherWords);
  const me = useAccount();
  const { keepAsOwn } = useSpaceActs(space);
  return (
    <>
      {me ? (
        <Notice kind="warning" text={t('otherAccount')} />
      ) : (
        <SignInPrompt message={t('signedOut')} />
      )}
      <Button kind="quiet" className="-my-3" label={t('own')} onPress={keepAsOwn} />
    </>
  );
}
