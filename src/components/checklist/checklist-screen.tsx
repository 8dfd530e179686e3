/** What to do, bring and leave behind before camp, or what to see to once the service is over. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReadOnlyNotice } from '@/components/profile/read-only-notice';
import { Bar } from '@/components/ui/bar';
import { Aside, Card, Section } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useChecklist } from '@/hooks/home/use-checklist';
import { useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { checklistWords } from '@/locales/checklist';

export function ChecklistScreen(): ReactNode {
  const t = useWords(checklistWords);
  const whose = useWhose();
  const { list, groups, total, open, editable, tick } = useChecklist();
  const done = total - open.length;
  return (
    <Screen eyebrow={whose} title={t(list)}>
      <View className="gap-2">
        <Txt kind="strong" tone="accent" aria-live="polite">
          {t(open.length ? 'done' : 'allDone', { done, total })}
        </Txt>
        <Bar share={done / total} label={t(list)} />
      </View>
      {!editable && <ReadOnlyNotice />}
      {groups.map(({ group, items }) => (
        <Section key={group} title={t(`group.${group}`)}>
          <Card ruled>
            {items.map((item) => (
              <CheckRow
                key={item}
                title={t(item)}
                detail={t(`${item}.detail`)}
                value={!open.includes(item)}
                disabled={!editable}
                onChange={(ticked) => tick(item, ticked)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Aside>{t(`note.${list}`)}</Aside>
    </Screen>
  );
}
