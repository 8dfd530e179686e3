/** An event that is someone else's to change, with a place for the user's own memo. */
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useMemoForm } from '@/hooks/schedule/use-memo-form';
import { useWhose } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { entryDates, entryName } from '@/lib/schedule/describe';
import type { Serving } from '@/lib/schedule/entry';
import { MAX_EVENT_MEMO } from '@/lib/schedule/event';
import type { Occurrence } from '@/lib/schedule/occurrences';
import { commonWords } from '@/locales/common';
import { eventWords } from '@/locales/event';

export function MemoForm({ serving, event }: { serving: Serving; event: Occurrence }): ReactNode {
  const t = useWords(eventWords);
  const language = useLanguage();
  const today = useToday();
  const { control, submit } = useMemoForm(event);
  const footer = <Button kind="main" label={useWords(commonWords)('save')} onPress={submit} />;
  return (
    <Screen eyebrow={useWhose()} title={t('sharedTitle')} footer={footer}>
      <Card ruled>
        <Row
          title={entryName(event, serving, language)}
          detail={entryDates(event, serving, language, today)}
        />
      </Card>
      <FormText
        multiline
        control={control}
        name="memo"
        label={t('memo')}
        hint={t('readOnly')}
        limit={MAX_EVENT_MEMO}
      />
    </Screen>
  );
}
