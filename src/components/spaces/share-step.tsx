/** The one screen before an invitation, a link or a space: what goes out, and which events. */
import type { ReactNode } from 'react';

import { RequestNotice } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Aside, Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import type { ShareForm } from '@/hooks/spaces/use-share-form';
import { useFailureText, useOnline } from '@/hooks/use-online';
import { useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { disclosureWords } from '@/locales/disclosure';
import { togetherWords } from '@/locales/together';

import { Disclosure } from './disclosure';
import { EventPicks } from './event-picks';
import { SharedNameField } from './shared-name';

export function SharePicks({ form }: { form: ShareForm }): ReactNode {
  const t = useWords(disclosureWords);
  const { hidden, audience, picks, setPicks, meetings, setMeetings } = form;
  return (
    <>
      <EventPicks events={hidden} audience={audience} picks={picks} onChange={setPicks} />
      {meetings !== undefined && (
        <Card ruled>
          <SwitchRow
            title={t('newMeetings')}
            detail={t('newMeetings.detail')}
            value={meetings}
            onChange={setMeetings}
          />
        </Card>
      )}
    </>
  );
}

interface ShareStepProps {
  form: ShareForm;
  title: string;
  intro: string;
  action: string;
  /** Runs once the choices are stored. */
  onAgreed: (spaceId: string) => unknown;
  children?: ReactNode;
}

export function ShareStep({
  form,
  title,
  intro,
  action,
  onAgreed,
  children,
}: ShareStepProps): ReactNode {
  const t = useWords(disclosureWords);
  const role = useWords(togetherWords)(`role.${form.role}`);
  const failureText = useFailureText();
  const online = useOnline();
  const whose = useWhose();
  const { starting, full, nameInput } = form;

  async function submit(): Promise<void> {
    const spaceId = await form.submit();
    if (spaceId) await onAgreed(spaceId);
  }

  const choices = (
    <>
      {starting && <SharedNameField {...nameInput} />}
      <SharePicks form={form} />
      {children}
    </>
  );
  const disabled = !online || full || Boolean(nameInput.error);
  return (
    <Screen
      wide={starting}
      eyebrow={whose}
      title={title}
      footer={<Button kind="main" label={action} disabled={disabled} onPress={submit} />}>
      <RequestNotice />
      {full && <Notice kind="warning" text={failureText({ code: 'tooManySpaces' })} />}
      <Aside>{intro}</Aside>
      {starting ? (
        <Panes>
          <>
            <Disclosure role={form.role} />
            <Txt kind="caption" className="-mt-3">
              {t('role', { role })}
            </Txt>
          </>
          {choices}
        </Panes>
      ) : (
        choices
      )}
    </Screen>
  );
}
