import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ServerImage } from '@/components/online/server-image';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { useUploadPicture } from '@/hooks/operator/use-upload-picture';
import { useProblemText, useWords } from '@/hooks/use-words';
import type { FormPicture } from '@/lib/shop/forms';
import { operatorFormWords } from '@/locales/operator-forms';

const PREVIEW_HEIGHT = 96;

interface PictureFieldProps {
  value: FormPicture;
  onChange: (picture: FormPicture) => void;
  /** Called as an upload starts and ends, so that the form is not saved without its picture. */
  onBusy: (busy: boolean) => void;
  /** Width ÷ height of the frame that members see it in. */
  ratio: number;
  optional?: boolean;
  /** The code of a rule that refused it. */
  problem?: string;
}

/** Uploads a picture as soon as it is picked, and shows it cut as members will see it. */
export function PictureField({
  value,
  onChange,
  onBusy,
  ratio,
  optional,
  problem,
}: PictureFieldProps): ReactNode {
  const t = useWords(operatorFormWords);
  const problemText = useProblemText(operatorFormWords);
  const upload = useUploadPicture();

  async function choose(): Promise<void> {
    onBusy(true);
    const uploaded = await upload().finally(() => onBusy(false));
    if (uploaded) onChange(uploaded);
  }

  return (
    <Field
      label={t('picture')}
      optional={optional}
      hint={t('picture.hint', { ratio })}
      error={problemText(problem)}>
      <View className="flex-row flex-wrap gap-2">
        {value && (
          <View style={{ width: PREVIEW_HEIGHT * ratio }}>
            <ServerImage path={value.url} ratio={ratio} label={t('picture')} />
          </View>
        )}
        <View className="grow gap-1">
          <Button label={t(value ? 'picture.change' : 'picture.add')} onPress={choose} />
          {value && <Button label={t('picture.remove')} onPress={() => onChange(null)} />}
        </View>
      </View>
    </Field>
  );
}
