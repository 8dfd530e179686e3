/** Why the discharge date is what it is, where the rule comes from, and how sure it is. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DischargeTag } from '@/components/service/discharge-tag';
import { Button } from '@/components/ui/button';
import { Aside, Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useDevice } from '@/hooks/use-device';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { formatDotted } from '@/lib/dates/format';
import { isEstimate, termEnd } from '@/lib/service';
import { SOURCE_ADDRESSES } from '@/lib/service/sources';
import { endDateName, serviceWords } from '@/lib/service/words';
import { explainWords } from '@/locales/explain';

import { Working } from './working';

export function ExplainScreen(): ReactNode {
  const t = useWords(explainWords);
  const service = useWords(serviceWords);
  const { links } = useDevice();
  const { soldier, plan } = useSoldier();
  const whose = useWhose();
  const canEdit = useCanEdit(soldier);
  const { era, certainty, fullEnd } = plan.term;
  const address = SOURCE_ADDRESSES[era.source];
  const bounds = {
    earliest: formatDotted(termEnd(plan.enlistmentDate, era.fallsTo ?? era.months)),
    latest: formatDotted(fullEnd),
  };

  return (
    <Screen
      wide
      eyebrow={whose}
      title={t('title')}
      footer={
        canEdit('service') && (
          <Button
            kind={isEstimate(plan.term) ? 'main' : 'plain'}
            label={t('adjust')}
            onPress={() => router.push('/profile?first=dates')}
          />
        )
      }>
      <Panes>
        <>
          <Card accent>
            <View className="gap-1">
              <Txt kind="label" tone="accent">
                {[
                  endDateName(service, plan.category),
                  service(plan.category),
                  service(soldier.ruleSet),
                ].join(' · ')}
              </Txt>
              <View className="flex-row flex-wrap items-center gap-x-3">
                <Txt kind="hero" size={32}>
                  {formatDotted(plan.dischargeDate)}
                </Txt>
                <DischargeTag plan={plan} />
              </View>
            </View>
          </Card>
          <Working soldier={soldier} plan={plan} />
        </>
        <>
          <Section title={t('certainty')}>
            <Card ruled>
              <Txt className="px-4 py-3">{t(address ? certainty : era.source, bounds)}</Txt>
              {address && (
                <Row
                  icon="open-outline"
                  title={t(era.source)}
                  detail={t('source')}
                  onPress={() => links.openPage(address)}
                />
              )}
            </Card>
          </Section>
          <Aside>{t('caveat')}</Aside>
        </>
      </Panes>
    </Screen>
  );
}
