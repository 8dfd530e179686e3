import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { useWords } from '@/hooks/use-words';
import { type Version, VERSIONS } from '@/lib/words/define';
import { profileWords } from '@/locales/profile';

interface VersionFieldProps {
  value: Version;
  onChange: (version: Version) => unknown;
}

export function VersionField(props: VersionFieldProps): ReactNode {
  const t = useWords(profileWords);
  const options = VERSIONS.map((value) => ({ value, label: t(`version.${value}`) }));
  return (
    <Field label={t('version')}>
      <Choices fill label={t('version')} options={options} {...props} />
    </Field>
  );
}
