import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KeptPicture } from '@/components/customise/kept-picture';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useMessenger } from '@/hooks/messenger/use-messenger';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { messengerWords } from '@/locales/messenger';

/** Opens the messenger, and wears the user's logo. */
export function MessengerButton(): ReactNode {
  const t = useWords(messengerWords);
  const { id, open } = useMessenger();
  const logoName = useAppSelector((state) => state.appearance.logoName);
  return (
    <Row
      leading={<KeptPicture name={logoName} icon="chatbubble-ellipses-outline" />}
      title={t('open', { name: t(id) })}
      detail={t('open.detail')}
      trailing={<Icon name="open-outline" size={16} tone="faint" />}
      onPress={open}
    />
  );
}

/** The button, beside the way to its settings. */
export function MessengerRow(): ReactNode {
  const t = useWords(messengerWords);
  return (
    <View className="flex-row items-center pr-0.5">
      <View className="flex-1">
        <MessengerButton />
      </View>
      <View className="h-8 w-px bg-rule" />
      <IconButton
        icon="options-outline"
        tone="faint"
        label={t('title')}
        onPress={() => router.push('/logo')}
      />
    </View>
  );
}
