/** A soldier's family link, which the owner of his space makes and revokes. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { ShareButtons } from '@/components/online/share-buttons';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useOpenings } from '@/hooks/spaces/use-openings';
import { type ShareForm, useShareForm } from '@/hooks/spaces/use-share-form';
import { useSpace } from '@/hooks/spaces/use-space';
import { useSpaceActs } from '@/hooks/spaces/use-space-acts';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import type { Countdown } from '@/lib/api/family';
import { sharedName } from '@/lib/spaces/outbox';
import { isOwner, ownerOf } from '@/lib/spaces/roster';
import type { Space } from '@/lib/spaces/state';
import { familyWords } from '@/locales/family';
import { togetherWords } from '@/locales/together';

import { CountdownPreview } from './countdown-preview';
import { SyncStanding } from './members';
import { ShareGate } from './share-gate';
import { SharePicks, ShareStep } from './share-step';
import { LinkUpgrade } from './upgrade-offers';

function Shown({ title, countdown }: { title: string; countdown: Countdown }): ReactNode {
  const t = useWords(familyWords);
  return (
    <Section title={title}>
      <CountdownPreview countdown={countdown} />
      <Txt kind="caption">{t('never')}</Txt>
    </Section>
  );
}

function Address({ space, url }: { space: Space; url: string }): ReactNode {
  const t = useWords(familyWords);
  const { links } = useDevice();
  const name = sharedName(space);
  return (
    <Card accent>
      <View>
        <Txt kind="heading">{t('link', { name })}</Txt>
        <Txt kind="caption">{t('anyone')}</Txt>
      </View>
      <Tap
        role="link"
        onPress={() => links.openPage(url)}
        className="min-h-11 flex-row items-center gap-2 bg-sunk px-3 py-2">
        <Txt kind="digits" testID="family-link" className="min-w-0 flex-1">
          {url}
        </Txt>
        <Icon name="open-outline" size={18} tone="faint" />
      </Tap>
      <ShareButtons text={url} message={t('message', { name, url })} />
      <SyncStanding space={space} />
    </Card>
  );
}

function OwnLink({ space, form }: { space: Space; form: ShareForm }): ReactNode {
  const t = useWords(familyWords);
  const revoke = useWords(togetherWords)('revoke');
  const online = useOnline();
  const { revokeLink } = useSpaceActs(space);
  return (
    <Panes>
      <>
        {space.linkUrl && <Address space={space} url={space.linkUrl} />}
        {form.starting ? <LinkUpgrade /> : <SharePicks form={form} />}
        {form.dirty && <Button kind="main" label={t('addEvents')} onPress={form.submit} />}
      </>
      <>
        <Shown title={t(form.dirty ? 'preview' : 'previewNow')} countdown={form.preview} />
        <Button
          kind="danger"
          icon="unlink-outline"
          label={revoke}
          disabled={!online}
          onPress={revokeLink}
        />
      </>
    </Panes>
  );
}

function OthersLink({ space, form }: { space: Space; form: ShareForm }): ReactNode {
  const t = useWords(familyWords);
  const name = ownerOf(space.roster)?.displayName ?? '';
  const { open } = space.link;
  return (
    <>
      <Notice icon="link-outline" text={t(open ? 'ownerOnly.open' : 'ownerOnly.none', { name })} />
      {open && <Shown title={t('previewNow')} countdown={form.preview} />}
    </>
  );
}

export function LinkScreen(): ReactNode {
  const t = useWords(familyWords);
  const title = useWords(togetherWords)('link');
  const whose = useWhose();
  const { soldier } = useSoldier();
  const space = useSpace(soldier.id);
  const form = useShareForm(soldier, 'family');
  const { openLink } = useOpenings();

  return (
    <ShareGate title={title}>
      {space && (space.link.open || !isOwner(space)) ? (
        <Screen wide={isOwner(space)} eyebrow={whose} title={title}>
          <RequestNotice />
          {isOwner(space) ? (
            <OwnLink space={space} form={form} />
          ) : (
            <OthersLink space={space} form={form} />
          )}
        </Screen>
      ) : (
        <ShareStep
          form={form}
          title={title}
          intro={t('intro')}
          action={t('create')}
          onAgreed={openLink}>
          <Shown title={t('preview')} countdown={form.preview} />
        </ShareStep>
      )}
    </ShareGate>
  );
}
