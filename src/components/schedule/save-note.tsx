/** A line above a Save button on what saving will do, in sight however far the form is scrolled. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';

interface SaveNoteProps {
  text: string;
  /** Left out, the line is a warning. */
  icon?: IconName;
  testID?: string;
}

export function SaveNote({ text, icon, testID }: SaveNoteProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon ?? 'alert-circle-outline'} size={16} tone={icon ? 'faint' : 'leave'} />
      <Txt
        testID={testID}
        kind="label"
        tone={icon ? 'text' : 'leave'}
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        numberOfLines={3}
        className="flex-1">
        {text}
      </Txt>
    </View>
  );
}
