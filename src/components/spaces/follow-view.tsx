/** What a family link holds, and what following it does to a soldier who is here already. */
import { omit } from 'es-toolkit/object/omit';
import type { ReactNode } from 'react';

import { VersionField } from '@/components/profile/version-field';
import { Aside, Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/row';
import { Notice } from '@/components/ui/states';
import type { Follow } from '@/hooks/spaces/use-follow';
import { useWords } from '@/hooks/use-words';
import type { Countdown } from '@/lib/api/family';
import { MAX_SOLDIERS } from '@/lib/service/soldier';
import { fieldsWith, SOLDIER_FIELDS } from '@/lib/spaces/fields';
import { joinWords } from '@/locales/join';
import { profileWords } from '@/locales/profile';

import { CountdownPreview } from './countdown-preview';
import { DifferingDates } from './differing-dates';

export function FollowView({
  follow,
  countdown,
}: {
  follow: Follow;
  countdown: Countdown;
}): ReactNode {
  const t = useWords(joinWords);
  const profile = useWords(profileWords);
  const { likely, isHim, already, full } = follow;
  return (
    <>
      {already && <Notice text={t(`already.${already}`)} />}
      {full && <Notice kind="warning" text={profile('full', { limit: MAX_SOLDIERS })} />}
      {likely && already !== 'link' && (
        <Card ruled>
          <CheckRow
            title={t('isHim', { name: likely.nickname })}
            detail={already ? undefined : t('isHim.detail')}
            value={isHim}
            onChange={follow.setIsHim}
          />
        </Card>
      )}
      {likely && isHim && !already && (
        <DifferingDates
          own={omit(likely, fieldsWith(SOLDIER_FIELDS, 'members'))}
          shared={countdown.soldier}
        />
      )}
      {!isHim && <VersionField value={follow.version} onChange={follow.setVersion} />}
      <CountdownPreview countdown={countdown} />
      <Aside>{t('followPromise')}</Aside>
    </>
  );
}
