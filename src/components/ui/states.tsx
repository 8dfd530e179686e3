/** What stands in for content: a notice, an empty list, a wait. */
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { textColumn, Txt } from './txt';

interface Action {
  label: string;
  onPress: () => unknown;
}

const NOTICES = {
  info: { tone: 'faint', icon: 'information-circle-outline' },
  warning: { tone: 'leave', icon: 'alert-circle-outline' },
  error: { tone: 'danger', icon: 'warning-outline' },
} as const;

interface NoticeProps {
  text: string;
  kind?: keyof typeof NOTICES;
  icon?: IconName;
  action?: Action;
}

export function Notice({ text, kind = 'info', icon, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  const { tone, icon: usualIcon } = NOTICES[kind];
  return (
    <View
      role={kind === 'info' ? undefined : 'alert'}
      className="flex-row flex-wrap items-center justify-end border bg-card"
      style={{ borderColor: palette[kind === 'info' ? 'rule' : tone] }}>
      <View className="flex-row items-center gap-2.5 p-3" style={textColumn(208)}>
        <Icon name={icon ?? usualIcon} size={18} tone={tone} />
        <Txt kind="caption" tone="text" className="flex-1">
          {text}
        </Txt>
      </View>
      {action && <Button kind="quiet" {...action} />}
    </View>
  );
}

interface EmptyProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
}

export function Empty({ title, message, icon, action }: EmptyProps): ReactNode {
  return (
    <View className="items-center gap-2 border border-dashed border-rule px-6 py-8">
      {icon && <Icon name={icon} size={28} tone="faint" />}
      <Txt kind="prose" className="text-center">
        {title}
      </Txt>
      {message ? (
        <Txt kind="caption" className="text-center">
          {message}
        </Txt>
      ) : null}
      {action && <Button {...action} className="mt-2" />}
    </View>
  );
}

export function Loading(): ReactNode {
  const t = useWords(commonWords);
  const { accent } = usePalette();
  return (
    <View className="items-center p-8">
      <ActivityIndicator aria-label={t('loading')} color={accent} />
    </View>
  );
}
