import { useState } from 'react';

import { IconButton } from '@/components/ui/button';
import type { TextFieldProps } from '@/components/ui/field';
import { useWords } from '@/hooks/use-words';
import { backupWords } from '@/locales/backup';

/** The props of a passphrase field. It can be shown, since a hidden field often takes no Hangul. */
export function useSecretEntry(): Pick<
  TextFieldProps,
  'secureTextEntry' | 'autoCapitalize' | 'autoCorrect' | 'spellCheck' | 'trailing'
> {
  const t = useWords(backupWords);
  const [shown, setShown] = useState(false);
  return {
    secureTextEntry: !shown,
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    trailing: (
      <IconButton
        icon={shown ? 'eye-off-outline' : 'eye-outline'}
        tone="faint"
        label={t(shown ? 'passphrase.hide' : 'passphrase.show')}
        onPress={() => setShown(!shown)}
      />
    ),
  };
}
