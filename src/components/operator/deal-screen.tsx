/** Adds a deal, or edits the one named by `?id=`. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { RequestState } from '@/components/online/request-state';
import { FormDate, FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { useDeal, useDealForm } from '@/hooks/operator/use-all-deals';
import { useWords } from '@/hooks/use-words';
import { type Deal, DEAL_PICTURE_RATIO, DEAL_TITLE_MAX } from '@/lib/api/deals';
import { operatorFormWords } from '@/locales/operator-forms';

import { FormScreen } from './form-screen';
import { OperatorsOnly } from './operators-only';
import { PictureField } from './picture-field';

function DealForm({ deal }: { deal?: Deal }): ReactNode {
  const t = useWords(operatorFormWords);
  const [uploading, setUploading] = useState(false);
  const { form, save } = useDealForm(deal);
  const bound = { control: form.control, problems: operatorFormWords };
  const { field, fieldState } = useController({ control: form.control, name: 'picture' });

  return (
    <FormScreen title={t(deal ? 'deal.edit' : 'deal.new')} {...{ form, uploading }} onSave={save}>
      <FormText {...bound} name="title" label={t('dealTitle')} limit={DEAL_TITLE_MAX} />
      <FormText
        {...bound}
        name="url"
        label={t('address')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormDate {...bound} name="lastDay" label={t('lastDay')} />
      <PictureField
        ratio={DEAL_PICTURE_RATIO}
        value={field.value}
        problem={fieldState.error?.message}
        onChange={field.onChange}
        onBusy={setUploading}
      />
    </FormScreen>
  );
}

function StoredDeal({ id }: { id: string }): ReactNode {
  const t = useWords(operatorFormWords);
  const deal = useDeal(id);
  if (deal.data) return <DealForm deal={deal.data} />;
  return (
    <Screen title={t('deal.edit')}>
      <RequestState remote={deal}>{() => null}</RequestState>
    </Screen>
  );
}

export function DealScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <OperatorsOnly>{id ? <StoredDeal key={id} id={id} /> : <DealForm />}</OperatorsOnly>;
}
