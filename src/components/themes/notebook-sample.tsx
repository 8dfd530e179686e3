import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Insignia } from '@/components/service/insignia';
import { Icon } from '@/components/ui/icon';
import { LADDERS } from '@/lib/service';

/** Stands in for the scene that the notebook does not have: the four ranks on the road home. */
export function NotebookSample({ ratio }: { ratio: number }): ReactNode {
  return (
    <View className="w-full" style={{ aspectRatio: ratio }}>
      <View className="flex-1 flex-row items-center gap-1.5 px-6">
        {LADDERS.soldier.map((rank) => (
          <Fragment key={rank}>
            <Insignia rank={rank} size={34} />
            <View className="h-px flex-1 bg-rule" />
          </Fragment>
        ))}
        <Icon name="home" size={26} tone="love" />
      </View>
    </View>
  );
}
