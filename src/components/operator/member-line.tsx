import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useSuspension } from '@/hooks/operator/use-suspension';
import { useWords } from '@/hooks/use-words';
import { operatorWords } from '@/locales/operator';

interface MemberLineProps {
  /** Null once the account is deleted. */
  uid: string | null;
  displayName: string;
  suspended: boolean;
}

/** A member's name, with the way to suspend them. */
export function MemberLine({ uid, displayName, suspended }: MemberLineProps): ReactNode {
  const t = useWords(operatorWords);
  const setSuspended = useSuspension();
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon name="person-outline" size={16} tone="faint" />
      <Txt kind="strong" className="min-w-0 flex-1 py-1.5">
        {displayName}
      </Txt>
      {suspended && <Tag tone="danger" label={t('suspended.tag')} />}
      {uid && !suspended ? (
        <View className="-mr-3">
          <IconButton
            icon="ban-outline"
            tone="faint"
            label={`${t('suspend')}: ${displayName}`}
            onPress={() => setSuspended({ uid, displayName }, true)}
          />
        </View>
      ) : null}
    </View>
  );
}
