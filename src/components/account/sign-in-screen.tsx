/** Signs in by a mailed code, and returns to the screen that asked for it. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { Empty, Loading } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useCodeStep, useEmailStep } from '@/hooks/account/use-sign-in';
import { useSignInSteps } from '@/hooks/account/use-sign-in-steps';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { CODE_MINUTES } from '@/lib/api/account';
import { signInWords } from '@/locales/sign-in';
import { selectSoldiers } from '@/stores/slices/soldiers';

import { NameForm } from './name-form';

interface StepProps {
  email: string;
  onSent: (to: string) => void;
}

function EmailStep({ email, onSent }: StepProps): ReactNode {
  const t = useWords(signInWords);
  const { control, isSubmitting, submit, skipSending } = useEmailStep(email, onSent);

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
      />
      <Button kind="main" label={t('request')} busy={isSubmitting} onPress={submit} />
      <Button kind="quiet" label={t('haveCode')} onPress={skipSending} />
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

function CodeStep({ email, onSent, onBack }: StepProps & { onBack: () => void }): ReactNode {
  const t = useWords(signInWords);
  const { control, isSubmitting, submit, resend } = useCodeStep(email, onSent);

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
      />
      <Button kind="main" label={t('verify')} busy={isSubmitting} onPress={submit} />
      <View className="flex-row flex-wrap justify-center">
        <Button kind="quiet" label={t('resend')} onPress={resend} />
        <Button kind="quiet" label={t('otherEmail')} onPress={onBack} />
      </View>
    </>
  );
}

function NameStep(): ReactNode {
  const t = useWords(signInWords);
  const himself = useAppSelector(selectSoldiers).find(({ version }) => version === 'soldier');
  return (
    <>
      <Txt kind="prose">{t('name.intro')}</Txt>
      <NameForm name={himself?.nickname ?? ''} action={t('name.save')} />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const t = useWords(signInWords);
  const { step, email, toCode, toEmail } = useSignInSteps();
  return (
    <Screen title={t('title')}>
      <RequestNotice />
      {step === 'email' && <EmailStep email={email} onSent={toCode} />}
      {step === 'code' && <CodeStep email={email} onSent={toCode} onBack={toEmail} />}
      {step === 'name' && <NameStep />}
      {step === 'done' && <Loading />}
      {step === 'already' && (
        <Empty
          icon="person-outline"
          title={t('already')}
          message={email}
          action={{ label: t('account'), onPress: () => router.replace('/account') }}
        />
      )}
    </Screen>
  );
}
