/** Draws the dialog behind `useConfirm`. */
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { type Confirm, ConfirmContext, type Question } from '@/hooks/use-confirm';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

import { Button } from './button';
import { Dialog } from './dialog';
import { Txt } from './txt';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useWords(commonWords);
  const [asked, setAsked] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    []
  );

  function answer(agreed: boolean): void {
    asked?.resolve(agreed);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog title={asked.title} onClose={() => answer(false)}>
          {asked.message ? <Txt>{asked.message}</Txt> : null}
          <View className="flex-row flex-wrap gap-2">
            <Button
              className="grow"
              label={asked.cancel ?? t('cancel')}
              onPress={() => answer(false)}
            />
            <Button
              className="grow"
              kind={asked.destructive ? 'danger' : 'main'}
              label={asked.confirm}
              onPress={() => answer(true)}
            />
          </View>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
