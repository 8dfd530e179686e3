import { type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-look';

import { Icon, type IconName } from './icon';
import { Tap } from './tap';
import { Txt } from './txt';
import { usePress } from './use-press';

const KINDS = {
  main: { box: 'border border-accent bg-accent', tone: 'card' },
  plain: { box: 'border border-rule bg-card', tone: 'text' },
  quiet: { box: '', tone: 'accent' },
  danger: { box: 'border border-danger', tone: 'danger' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows it and ignores further presses. */
  onPress: () => unknown;
  /** One `main` button a screen. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** What a screen reader says, where the label alone is unclear. */
  spoken?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  disabled,
  busy,
  spoken,
  className = '',
  testID,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { press, pending } = usePress(() => busy || onPress(), { meaning: label });
  const { box, tone } = KINDS[kind];
  const working = busy || pending;

  return (
    <View className={`${box} ${disabled ? 'opacity-40' : ''} ${className}`}>
      <TouchableRipple
        role="button"
        aria-label={spoken ?? label}
        aria-busy={working}
        disabled={disabled}
        onPress={press}
        rippleColor={`${palette[tone]}33`}
        style={{ flexGrow: 1, justifyContent: 'center' }}
        {...(kind === 'main' && { dataSet: { main: '' } })}
        testID={testID}>
        <View
          className={`min-h-11 flex-row items-center justify-center gap-2 px-4 py-2 ${working ? 'opacity-0' : ''}`}>
          {icon && <Icon name={icon} size={18} tone={tone} />}
          <Txt kind="strong" tone={tone} className="min-w-0 shrink text-center">
            {label}
          </Txt>
        </View>
      </TouchableRipple>
      {working && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={palette[tone]} />
        </View>
      )}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: IconButtonProps): ReactNode {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${disabled ? 'opacity-40' : ''}`}>
      <Icon name={icon} size={22} tone={tone} />
    </Tap>
  );
}
