import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/themes/photo';
import { Icon, type IconName } from '@/components/ui/icon';
import { useMediaUri } from '@/hooks/use-media-uri';

/** Leads a row with a square from the media store, or with an icon while there is none. */
export function KeptPicture({ name, icon }: { name?: string; icon: IconName }): ReactNode {
  const uri = useMediaUri(name);
  if (!uri) return <Icon name={icon} tone="faint" />;
  // It takes an icon's room, so the titles of a list stay in line.
  return (
    <View aria-hidden className="-mx-1.5 h-8 w-8">
      <Photo uri={uri} />
    </View>
  );
}
