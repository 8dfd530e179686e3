/** Signs in by a mailed code, and returns to the screen that asked for it. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useCodeStep, useEmailStep } from '@/hooks/account/use-sign-in';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import { CODE_MINUTES } from '@/lib/api/account';
import { signInWords } from '@/locales/sign-in';

function EmailStep({ email, onSent }: { email: string; onSent: (to: string) => void }): ReactNode {
  const t = useWords(signInWords);
  const { control, isSubmitting, submit } = useEmailStep(email, onSent);

  return (
    <>
      <Txt kind="prose">{t('intro')}</Txt>
      <FormText
        control={control}
        name="email"
        problems={signInWords}
        label={t('email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void (isSubmitting || submit())}
      />
      <Button kind="main" label={t('request')} busy={isSubmitting} onPress={submit} />
      <Txt kind="caption" className="-mb-4 text-center">
        {t('conditions')}
      </Txt>
      <View className="flex-row flex-wrap justify-center">
        <Button kind="quiet" label={t('terms')} onPress={() => router.push('/terms')} />
        <Button kind="quiet" label={t('privacy')} onPress={() => router.push('/privacy')} />
      </View>
    </>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const t = useWords(signInWords);
  const { control, isSubmitting, submit, resend } = useCodeStep(email);

  return (
    <>
      <Txt kind="prose">{t('sent', { email, minutes: CODE_MINUTES })}</Txt>
      <FormText
        control={control}
        name="code"
        problems={signInWords}
        label={t('code')}
        hint={t('code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void (isSubmitting || submit())}
      />
      <Button kind="main" label={t('verify')} busy={isSubmitting} onPress={submit} />
      <View className="flex-row flex-wrap justify-center">
        <Button kind="quiet" label={t('resend')} onPress={resend} />
        <Button kind="quiet" label={t('otherEmail')} onPress={onBack} />
      </View>
    </>
  );
}

export function SignInScreen(): ReactNode {
  const t = useWords(signInWords);
  const me = useAccount();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return (
    <Screen title={t('title')}>
      <RequestNotice />
      {sent ? (
        <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
      ) : me ? (
        <Empty
          icon="person-outline"
          title={t('already')}
          message={me.email}
          action={{ label: t('account'), onPress: () => router.replace('/account') }}
        />
      ) : (
        <EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
      )}
    </Screen>
  );
}
