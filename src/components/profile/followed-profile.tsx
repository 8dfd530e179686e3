/** A soldier who comes through a family link. Only the version is the follower's to change. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useGoBack } from '@/hooks/use-go-back';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { profileWords } from '@/locales/profile';
import { selectFollowEnded } from '@/stores/slices/family';
import { soldierSaved } from '@/stores/slices/soldiers';

import { RemoveButton } from './remove-button';
import { VersionField } from './version-field';

export function FollowedProfile({ soldier }: { soldier: Soldier }): ReactNode {
  const t = useWords(profileWords);
  const save = useSave();
  const goBack = useGoBack();
  const ended = useAppSelector((state) => selectFollowEnded(state, soldier));

  return (
    <Screen title={soldier.nickname}>
      {ended ? (
        <>
          <Notice kind="warning" icon="unlink-outline" text={t('ended')} />
          <Card ruled>
            <Row icon="link-outline" title={t('followAnew')} onPress={() => router.push('/join')} />
            <Row
              icon="create-outline"
              title={t('keepCounting')}
              detail={t('keepCounting.detail')}
              onPress={() => save(soldierSaved({ ...soldier, followedToken: undefined }))}
            />
          </Card>
        </>
      ) : (
        <Notice icon="link-outline" text={t('followed')} />
      )}
      <VersionField
        value={soldier.version}
        onChange={(version) => save(soldierSaved({ ...soldier, version }))}
      />
      <RemoveButton soldier={soldier} onRemoved={goBack} />
    </Screen>
  );
}
