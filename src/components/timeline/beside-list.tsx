import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsDesktop } from '@/hooks/use-look';

interface BesideListProps {
  lead: ReactNode;
  /** Renders the list, with `above` at the top of its header. */
  children: (above: ReactNode) => ReactNode;
}

/** `lead` stands beside a list at desktop width, and scrolls away above it on a phone. */
export function BesideList({ lead, children }: BesideListProps): ReactNode {
  const desktop = useIsDesktop();
  return (
    <View className="flex-1 flex-row gap-8">
      {desktop && (
        <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-4 pb-8">
          {lead}
        </ScrollView>
      )}
      <View className="flex-1">{children(!desktop && lead)}</View>
    </View>
  );
}
