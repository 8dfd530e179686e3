/** Forms: react-hook-form over the same schemas that storage and the server apply. */
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import type * as v from 'valibot';

import { commonWords } from '@/locales/common';

import { useConfirm } from './use-confirm';
import { useGoBack } from './use-go-back';
import { useWords } from './use-words';

/** Read values with `useWatch` and state with `useFormState`: React Compiler cannot see `watch`. */
export function useSchemaForm<Typed extends FieldValues, Clean extends FieldValues>(
  schema: v.GenericSchema<Typed, Clean>,
  defaultValues: NoInfer<Typed>
): UseFormReturn<Typed, unknown, Clean> {
  return useForm<Typed, unknown, Clean>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Typed>,
  });
}

/** Asks before typed text is lost. Returns the way to close the screen unasked, for after a save. */
export function useDiscardGuard(dirty: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const t = useWords(commonWords);
  const goBack = useGoBack();
  const finished = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const agreed =
      finished.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirm: t('discard.confirm'),
        cancel: t('discard.cancel'),
        destructive: true,
      }));
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return (go = goBack) => {
    finished.current = true;
    go();
  };
}
