/** Choosing what a family link holds, beside a preview of it: to make one, change it or take it over. */
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { TextField } from '@/components/ui/field';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { type LinkSubject, useLinkForm } from '@/hooks/family/use-link-form';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { MAX_SHARED_EVENTS } from '@/lib/api/family';
import { MAX_NICKNAME } from '@/lib/service/soldier';
import { familyWords } from '@/locales/family';

import { CountdownPreview } from './countdown-preview';
import { EventPicks } from './event-picks';
import { FamilyIntro } from './family-intro';
import { LinkCard, RevokeButton } from './link-card';

export function LinkEditor({ notice, ...subject }: LinkSubject & { notice: ReactNode }): ReactNode {
  const t = useWords(familyWords);
  const online = useOnline();
  const form = useLinkForm(subject);
  const { soldier, link, publication } = subject;
  const settled = publication && !form.dirty;

  const footer = !settled && (
    <Button
      kind="main"
      label={t(publication ? 'saveChanges' : link ? 'takeOver.confirm' : 'create')}
      disabled={Boolean(form.nameError) || (!publication && !online)}
      onPress={form.submit}
    />
  );
  return (
    <Screen wide title={t('title')} footer={footer}>
      {notice}
      <Panes>
        <>
          {!link && <FamilyIntro />}
          {link && (publication ? <LinkCard link={link} /> : <Notice text={t('takeOver.text')} />)}
          <TextField
            optional
            label={t('name')}
            hint={t('name.hint')}
            error={form.nameError}
            placeholder={soldier.nickname}
            limit={MAX_NICKNAME}
            autoComplete="off"
            autoCorrect={false}
            value={form.choice.name}
            onChange={(name) => form.change({ name })}
          />
          <EventPicks form={form} />
        </>
        <>
          <Section title={t(settled ? 'previewNow' : 'preview')}>
            <CountdownPreview countdown={form.preview} />
          </Section>
          {form.preview.events.length === MAX_SHARED_EVENTS && (
            <Notice kind="warning" text={t('full', { limit: MAX_SHARED_EVENTS })} />
          )}
          <Notice icon="lock-closed-outline" text={t('never')} />
          {link && <RevokeButton link={link} />}
        </>
      </Panes>
    </Screen>
  );
}
