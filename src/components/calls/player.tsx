import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { Bar } from '@/components/ui/bar';
import { IconButton } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import { usePlayback } from '@/hooks/calls/use-playback';
import { useWords } from '@/hooks/use-words';
import { formatClock } from '@/lib/calls/time';
import { callWords } from '@/locales/calls';

const SKIP_SECONDS = 15;

interface PlayerProps {
  name: string;
  title: string;
  atOnce?: boolean;
  /** A button at the end of the controls. */
  trailing: ReactNode;
}

export function Player({ name, title, atOnce = false, trailing }: PlayerProps): ReactNode {
  const t = useWords(callWords);
  const { playing, position, length, problem, toggle, seek } = usePlayback(name, atOnce);
  const trackWidth = useRef(1);
  const skip = { seconds: SKIP_SECONDS };

  const seekToTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    seek((nativeEvent.locationX / trackWidth.current) * length);

  if (problem) {
    return (
      <View className="flex-row items-center border border-rule bg-card py-2 pl-4 pr-1">
        <Txt kind="caption" tone="text" role="alert" className="flex-1">
          {t(`play.${problem}`)}
        </Txt>
        {trailing}
      </View>
    );
  }

  return (
    <View className="border border-rule bg-card">
      <View className="flex-row items-center pl-4 pr-1 pt-1">
        <Txt kind="label" className="flex-1">
          {title}
        </Txt>
        <IconButton
          icon="play-back-outline"
          label={t('play.back', skip)}
          onPress={() => seek(position - SKIP_SECONDS)}
        />
        <IconButton
          icon={playing ? 'pause' : 'play'}
          tone="accent"
          label={t(playing ? 'play.pause' : 'play.start')}
          onPress={toggle}
        />
        <IconButton
          icon="play-forward-outline"
          label={t('play.forward', skip)}
          onPress={() => seek(position + SKIP_SECONDS)}
        />
        {trailing}
      </View>
      <View className="flex-row items-center gap-3 px-4">
        <Txt kind="digits" testID="played">
          {formatClock(position)}
        </Txt>
        <View
          className="h-11 flex-1 justify-center"
          onLayout={({ nativeEvent }) => (trackWidth.current = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => length > 0}
          onResponderMove={seekToTouch}
          onResponderRelease={seekToTouch}>
          <View style={{ pointerEvents: 'none' }}>
            <Bar share={length ? position / length : 0} label={t('play.position')} />
          </View>
        </View>
        {length > 0 && (
          <Txt kind="digits" tone="faint">
            {formatClock(length)}
          </Txt>
        )}
      </View>
    </View>
  );
}
