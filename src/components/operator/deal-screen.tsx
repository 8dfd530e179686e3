/** Adds a deal. */
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { FormDate, FormText } from '@/components/ui/form';
import { useZodForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { DEAL_PICTURE_RATIO, DEAL_TITLE_MAX } from '@/lib/api/deals';
import { dealFormSchema, EMPTY_DEAL } from '@/lib/shop/forms';
import { operatorFormWords } from '@/locales/operator-forms';
import { useAddDealMutation } from '@/stores/api/operator';

import { FormScreen } from './form-screen';
import { OperatorsOnly } from './operators-only';
import { PictureField } from './picture-field';

function DealForm(): ReactNode {
  const t = useWords(operatorFormWords);
  const send = useSend();
  const [addDeal] = useAddDealMutation();
  const [uploading, setUploading] = useState(false);
  const form = useZodForm(dealFormSchema(useToday()), EMPTY_DEAL);
  const bound = { control: form.control, problems: operatorFormWords };
  const { field, fieldState } = useController({ control: form.control, name: 'picture' });

  return (
    <FormScreen
      title={t('deal.new')}
      {...{ form, uploading }}
      onSave={(deal) => send(addDeal(deal))}>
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

export function DealScreen(): ReactNode {
  return (
    <OperatorsOnly>
      <DealForm />
    </OperatorsOnly>
  );
}
