/** Linking with a partner: one enters the other's code, and the other accepts. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShareButtons } from '@/components/online/share-buttons';
import { AskCard } from '@/components/spaces/ask-card';
import { PairUpgrade } from '@/components/spaces/upgrade-offers';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { Row } from '@/components/ui/row';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useLinkRequest, usePartnerStep } from '@/hooks/account/use-partner-link';
import { useAccount } from '@/hooks/use-account';
import { useConfirm } from '@/hooks/use-confirm';
import { useOnline } from '@/hooks/use-online';
import { useVersion, useWords } from '@/hooks/use-words';
import type { Instant, Person } from '@/lib/api/common';
import { type PartnerStatus } from '@/lib/api/partner';
import { localDay } from '@/lib/dates/day';
import { formatDotted } from '@/lib/dates/format';
import { partnerWords } from '@/locales/partner';
import { pushWords } from '@/locales/push';

const dayOf = (instant: Instant): string => formatDotted(localDay(new Date(instant)));

const openTogether = (): void => router.navigate('/together');

function Linked({ partner: { displayName: name } }: { partner: Person }): ReactNode {
  const t = useWords(partnerWords);
  const confirm = useConfirm();
  const take = usePartnerStep();

  async function unlink(): Promise<void> {
    const question = { title: t('unlink.title', { name }), message: t('unlink.message') };
    if (await confirm({ ...question, confirm: t('unlink'), destructive: true }))
      await take({ step: 'unlink' });
  }

  return (
    <Card ruled>
      <Row
        icon="heart"
        tone="love"
        title={t('linked', { name })}
        detail={t('cheer')}
        onPress={() => router.dismissTo('/cheers')}
      />
      <Row icon="unlink-outline" title={t('unlink')} onPress={unlink} />
    </Card>
  );
}

function Incoming({ from: { uid, displayName: name } }: { from: Person }): ReactNode {
  const t = useWords(partnerWords);
  const take = usePartnerStep();
  const disabled = !useOnline();
  const asks = useWords(pushWords)('asks', { name });
  return (
    <AskCard
      title={asks}
      detail={t('incoming.hint')}
      answers={[
        { label: t('decline'), disabled, onPress: () => take({ step: 'decline', uid }) },
        {
          label: t('confirm'),
          kind: 'main',
          disabled,
          onPress: () => take({ step: 'confirm', uid }),
        },
      ]}
    />
  );
}

function AskToLink(): ReactNode {
  const t = useWords(partnerWords);
  const online = useOnline();
  const name = useAccount()?.displayName ?? '';
  const { control, isSubmitting, failure, submit } = useLinkRequest();
  return (
    <>
      <FormText
        control={control}
        name="code"
        problems={partnerWords}
        label={t('theirCode')}
        hint={t('theirCode.hint', { name })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void (isSubmitting || submit())}
      />
      {failure && (
        <Txt kind="caption" tone="danger" role="alert" className="-mt-1.5">
          {failure}
        </Txt>
      )}
      <Button label={t('ask')} busy={isSubmitting} disabled={!online} onPress={submit} />
    </>
  );
}

function Unlinked({ status }: { status: PartnerStatus }): ReactNode {
  const t = useWords(partnerWords);
  const take = usePartnerStep();
  const { code, codeExpiresAt, incoming, outgoing } = status;
  const isParent = useVersion() === 'parent';
  if (isParent && !incoming.length && !outgoing) {
    return (
      <Notice text={t('forFamily')} action={{ label: t('shareDates'), onPress: openTogether }} />
    );
  }
  return (
    <View className="gap-3">
      {incoming.map((from) => (
        <Incoming key={from.uid} from={from} />
      ))}
      {outgoing && (
        <Notice
          icon="hourglass-outline"
          text={t('waiting', { day: dayOf(outgoing.expiresAt) })}
          action={{ label: t('withdraw'), onPress: () => take({ step: 'unlink' }) }}
        />
      )}
      <Card ruled>
        <View className="gap-3 p-4">
          <View className="gap-1">
            <Txt kind="label">{t('ownCode')}</Txt>
            <Txt
              selectable
              testID="link-code"
              kind="hero"
              size={34}
              tone="accent"
              style={{ letterSpacing: 5 }}>
              {code}
            </Txt>
            <Txt kind="caption">{t('ownCode.hint', { day: dayOf(codeExpiresAt) })}</Txt>
          </View>
          <ShareButtons text={code} message={t('invitation', { code })} />
        </View>
        {!outgoing && (
          <View className="gap-3 p-4">
            <AskToLink />
          </View>
        )}
      </Card>
    </View>
  );
}

export function PartnerSection({ status }: { status: PartnerStatus }): ReactNode {
  const t = useWords(partnerWords);
  return (
    <Section title={t('title')}>
      {status.partner ? <Linked partner={status.partner} /> : <Unlinked status={status} />}
      <PairUpgrade />
    </Section>
  );
}
