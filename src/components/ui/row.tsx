/** The lines of a ruled card. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { Tone } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Tap } from './tap';
import { textColumn, Txt } from './txt';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. A row that can be pressed must not hold another control. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => unknown;
  testID?: string;
}

const LINE =
  'min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 px-4 py-2';

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  tone,
  onPress,
  testID,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'faint'} /> : leading}
      <View style={textColumn(72)}>
        <Txt kind="prose" tone={tone}>
          {title}
        </Txt>
        {detail ? <Txt kind="caption">{detail}</Txt> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} tone="faint" />)}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} className={LINE} testID={testID}>
      {content}
    </Tap>
  ) : (
    <View className={LINE} testID={testID}>
      {content}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  const control = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={(next) => void onChange(next)}
      disabled={disabled}
    />
  );
  return <Row {...row} trailing={control} />;
}

export function CheckRow({ title, detail, value, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Tap
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={LINE}>
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={22}
        tone={value ? 'accent' : 'faint'}
      />
      <View className="flex-1">
        <Txt>{title}</Txt>
        {detail ? <Txt kind="caption">{detail}</Txt> : null}
      </View>
    </Tap>
  );
}
