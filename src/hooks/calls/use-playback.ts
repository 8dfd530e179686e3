import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Playback, PlaybackStatus } from '@/device/audio/types';
import { useDevice } from '@/hooks/use-device';
import { useMediaUri } from '@/hooks/use-media-uri';
import { clamp } from '@/lib/numbers';

interface Player extends PlaybackStatus {
  problem?: 'missing' | 'failed';
  toggle(): void;
  seek(seconds: number): void;
}

/** Plays one kept recording, and pauses when its screen is left. Key the component by `name`. */
export function usePlayback(name: string, atOnce: boolean): Player {
  const { audio } = useDevice();
  const uri = useMediaUri(name);
  const playback = useRef<Playback>(undefined);
  const [status, setStatus] = useState<PlaybackStatus>({ playing: false, position: 0, length: 0 });
  const [failure, setFailure] = useState<'failed'>();

  useEffect(() => {
    if (!uri) return;
    const loaded = audio.load(uri, setStatus, () => setFailure('failed'));
    playback.current = loaded;
    if (atOnce) loaded.play();
    return () => {
      playback.current = undefined;
      loaded.close();
    };
  }, [audio, uri, atOnce]);

  useFocusEffect(useCallback(() => () => playback.current?.pause(), []));

  return {
    ...status,
    problem: uri === null ? 'missing' : failure,
    toggle: () => (status.playing ? playback.current?.pause() : playback.current?.play()),
    seek(seconds) {
      const position = clamp(seconds, 0, status.length || Infinity);
      playback.current?.seek(position);
      setStatus({ ...status, position });
    },
  };
}
