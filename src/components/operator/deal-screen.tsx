/** Adds a deal. */
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { FormDate, FormText } from '@/components/ui/form';
import { useDealForm } from '@/hooks/operator/use-all-deals';
import { useWords } from '@/hooks/use-words';
import { DEAL_PICTURE_RATIO, DEAL_TITLE_MAX } from '@/lib/api/deals';
import { operatorFormWords } from '@/locales/operator-forms';

import { FormScreen } from './form-screen';
import { OperatorsOnly } from './operators-only';
import { PictureField } from './picture-field';

function DealForm(): ReactNode {
  const t = useWords(operatorFormWords);
  const [uploading, setUploading] = useState(false);
  const { form, save } = useDealForm();
  const bound = { control: form.control, problems: operatorFormWords };
  const { field, fieldState } = useController({ control: form.control, name: 'picture' });

  return (
    <FormScreen title={t('deal.new')} {...{ form, uploading }} onSave={save}>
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
