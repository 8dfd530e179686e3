/** The whole service at a glance, one cell a day. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { gridFills } from '@/constants/schedule-colours';
import { useLeave } from '@/hooks/leave/use-leave';
import { useIsDesktop, usePalette } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { dayGrid, LAYERS } from '@/lib/schedule/day-grid';
import type { Serving } from '@/lib/schedule/entry';
import { endKey, progressOn } from '@/lib/service';
import { serviceWords } from '@/lib/service/words';
import { timelineWords } from '@/locales/timeline';

const KEYED = ['served', 'leave', 'landmark', 'today'] as const;

export function ServiceGrid({ serving, today }: { serving: Serving; today: Day }): ReactNode {
  const t = useWords(timelineWords);
  const palette = usePalette();
  const rowHeight = useIsDesktop() ? 17 : 12;
  const { plan } = serving;
  const end = useWords(serviceWords)(endKey(plan.category));
  const leaves = useLeave(serving).leaves.filter(({ went }) => went !== false);
  const { columns, labels, paths } = dayGrid(plan, leaves, today);
  const fills = gridFills(palette);

  return (
    <Card
      accessible
      role="img"
      aria-label={t('grid', { total: plan.totalDays, served: progressOn(plan, today).servedDays })}>
      <View className="flex-row gap-2">
        {/* The months' labels cannot be set at the parent version's size. */}
        {serving.soldier.version !== 'parent' && (
          <Txt
            kind="digits"
            tone="faint"
            allowFontScaling={false}
            className="-mt-0.5 text-right"
            style={{ fontSize: 10, lineHeight: rowHeight }}>
            {labels.join('\n')}
          </Txt>
        )}
        <View className="flex-1">
          <Svg
            width="100%"
            height={labels.length * rowHeight}
            viewBox={`0 0 ${columns} ${labels.length}`}
            preserveAspectRatio="none">
            {LAYERS.map((layer) => (
              <Path key={layer} d={paths[layer]} fill={fills[layer]} />
            ))}
          </Svg>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-3">
        {KEYED.map((layer) => (
          <View key={layer} className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2" style={{ backgroundColor: fills[layer] }} />
            <Txt kind="caption" size={12}>
              {layer === 'landmark' && !plan.promotions.length ? end : t(`layer.${layer}`, { end })}
            </Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}
