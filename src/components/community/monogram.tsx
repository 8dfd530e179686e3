import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { usePalette } from '@/hooks/use-look';

const TONES = ['accent', 'leave', 'visit', 'love'] as const;

/** A member's initial, in a colour that stays theirs whatever they are called. */
export function Monogram({ uid, name }: { uid: string | null; name: string }): ReactNode {
  const palette = usePalette();
  const tone = (uid && TONES[parseInt(uid.slice(-2), 16) % TONES.length]) || 'faint';
  return (
    <View
      aria-hidden
      className="h-7 w-7 items-center justify-center overflow-hidden"
      style={{ backgroundColor: `${palette[tone]}22` }}>
      {uid ? (
        <Txt kind="tiny" size={13} tone={tone}>
          {Array.from(name)[0]?.toUpperCase()}
        </Txt>
      ) : (
        <Icon name="person-outline" size={14} tone={tone} />
      )}
    </View>
  );
}
