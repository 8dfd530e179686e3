/** Gets a call's audio, from the microphone or from a file, into the app's own storage. */
import { useEffect, useRef, useState } from 'react';

import type { Recording } from '@/device/audio/types';
import { useDevice } from '@/hooks/use-device';
import { audioExtension, MAX_AUDIO_BYTES } from '@/lib/calls/audio-file';
import type { TemporaryFile } from '@/lib/files/bytes';

type Problem = 'denied' | 'failed' | 'notAudio' | 'tooLarge' | 'unreadable';

type Stage =
  | { is: 'idle'; problem?: Problem }
  | { is: 'busy' }
  | { is: 'recording'; recording: Recording }
  /** Storage refused the file, which waits for another try. */
  | { is: 'unkept'; file: TemporaryFile };

export interface VoiceMemo {
  stage: Stage;
  record(): Promise<void>;
  attach(): Promise<void>;
  /** Stops and stores whatever is under way, and answers whether nothing was left behind. */
  finish(): Promise<boolean>;
  giveUp(): void;
}

function abandon(recording: Recording): void {
  recording.stop().then(
    (file) => file.discard(),
    () => {}
  );
}

export function useVoiceMemo(onKept: (name: string) => void): VoiceMemo {
  const { audio, documents, media } = useDevice();
  const [stage, setStage] = useState<Stage>({ is: 'idle' });
  const running = useRef<Recording>(undefined);
  const onScreen = useRef(true);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
      if (running.current) abandon(running.current);
    };
  }, []);

  const rest = (problem?: Problem): void => setStage({ is: 'idle', problem });

  async function keep(file: TemporaryFile, ifNotAudio: Problem): Promise<boolean> {
    const extension = await audioExtension(file).catch(() => undefined);
    const name = extension && (await media.keep(file.uri, extension).catch(() => null));
    if (name === null) {
      setStage({ is: 'unkept', file });
      return false;
    }
    file.discard();
    if (name) onKept(name);
    rest(name ? undefined : ifNotAudio);
    return Boolean(name);
  }

  return {
    stage,

    async record() {
      setStage({ is: 'busy' });
      const recording = await audio.record().catch(() => 'failed' as const);
      if (typeof recording === 'string') return rest(recording);
      if (!onScreen.current) return abandon(recording);
      running.current = recording;
      setStage({ is: 'recording', recording });
    },

    async attach() {
      setStage({ is: 'busy' });
      const file = await documents
        .pick('audio/*', MAX_AUDIO_BYTES)
        .catch(() => 'unreadable' as const);
      if (!file || typeof file === 'string') return rest(file ?? undefined);
      // A drive lists a file that it has not downloaded as empty.
      await keep(file, file.size ? 'notAudio' : 'unreadable');
    },

    async finish() {
      if (stage.is === 'unkept') return keep(stage.file, 'failed');
      const recording = running.current;
      if (!recording) return stage.is === 'idle';
      running.current = undefined;
      setStage({ is: 'busy' });
      const file = await recording.stop().catch(() => rest('failed'));
      return file ? keep(file, 'failed') : false;
    },

    giveUp() {
      if (stage.is === 'unkept') stage.file.discard();
      rest();
    },
  };
}
