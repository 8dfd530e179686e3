/** The balance, what today has added to it, and how to earn more. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Bar } from '@/components/ui/bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import type { Purse } from '@/hooks/shop/use-shop';
import { useIsDesktop } from '@/hooks/use-look';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { DAILY_POINTS_CAP, POINTS_FOR } from '@/lib/api/points';
import { formatPoints } from '@/lib/shop/points';
import { shopWords } from '@/locales/shop';

const RATES = {
  post: formatPoints(POINTS_FOR.post),
  comment: formatPoints(POINTS_FOR.comment),
  cap: formatPoints(DAILY_POINTS_CAP),
};

export function BalanceCard({ purse }: { purse: Purse | undefined }): ReactNode {
  const t = useWords(shopWords);
  const online = useOnline();
  const desktop = useIsDesktop();
  if (!purse) return <SignInPrompt brief={!desktop} message={t('howToEarn', RATES)} />;

  const { balance, earnedToday } = purse;
  const capped = earnedToday === DAILY_POINTS_CAP;
  return (
    <Card accent>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View>
          <Txt kind="label" tone="accent">
            {t('balance')}
          </Txt>
          <Txt kind="hero" tone="accent" size={40} testID="balance">
            {formatPoints(balance)}
          </Txt>
        </View>
        {!capped && (
          <Button label={t('earn')} disabled={!online} onPress={() => router.push('/write')} />
        )}
      </View>
      <View className="gap-1.5">
        {earnedToday !== undefined && (
          <>
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Txt kind="label">{t('earnedToday')}</Txt>
              <Txt kind="digits">{`${earnedToday}/${DAILY_POINTS_CAP}`}</Txt>
            </View>
            <Bar share={earnedToday / DAILY_POINTS_CAP} label={t('earnedToday')} />
          </>
        )}
        <Txt kind="caption">{t(capped ? 'capReached' : 'howToEarn', RATES)}</Txt>
      </View>
    </Card>
  );
}
