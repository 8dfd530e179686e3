/** The call form's recording: make one, attach one, listen to it or take it off. */
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import type { Recording } from '@/device/audio/types';
import type { VoiceMemo } from '@/hooks/calls/use-voice-memo';
import { useConfirm } from '@/hooks/use-confirm';
import { useSettingsAction } from '@/hooks/use-permission';
import { useWords } from '@/hooks/use-words';
import { MAX_AUDIO_BYTES, MAX_RECORDING_SECONDS } from '@/lib/calls/audio-file';
import { formatClock } from '@/lib/calls/time';
import { formatSize } from '@/lib/files/bytes';
import { callWords } from '@/locales/calls';
import { commonWords } from '@/locales/common';

import { Player } from './player';

const LIMITS = { minutes: MAX_RECORDING_SECONDS / 60, size: formatSize(MAX_AUDIO_BYTES) };

function Recorder({ recording, stop }: { recording: Recording; stop: () => unknown }): ReactNode {
  const t = useWords(callWords);
  const [seconds, setSeconds] = useState(0);
  const [paused, setPaused] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const tick = useEffectEvent(() => {
    const elapsed = Math.floor(recording.seconds());
    setSeconds(elapsed);
    setPaused(recording.state() === 'paused');
    if (recording.state() === 'ended' || elapsed >= MAX_RECORDING_SECONDS) stop();
  });

  useEffect(() => {
    const timer = setInterval(() => tick(), 250);
    return () => clearInterval(timer);
  }, []);

  return (
    <View className="flex-row flex-wrap items-center gap-3 border border-danger bg-card p-3">
      <Icon name={paused ? 'pause' : 'mic'} tone="danger" size={22} />
      <View className="grow">
        <Txt kind="label" tone="danger" aria-live="polite">
          {t(paused ? 'voice.paused' : 'voice.recording')}
        </Txt>
        <Txt kind="figure">{formatClock(seconds)}</Txt>
      </View>
      {paused && <Button label={t('voice.resume')} onPress={recording.resume} />}
      <Button icon="stop" label={t('voice.stop')} spoken={t('voice.stop.spoken')} onPress={stop} />
    </View>
  );
}

interface VoiceFieldProps {
  voice: VoiceMemo;
  name: string;
  onDrop: () => void;
}

export function VoiceField({ voice, name, onDrop }: VoiceFieldProps): ReactNode {
  const t = useWords(callWords);
  const common = useWords(commonWords);
  const confirm = useConfirm();
  const toSettings = useSettingsAction();
  const { stage } = voice;
  const problem = stage.is === 'idle' ? stage.problem : stage.is === 'unkept' && stage.is;

  async function drop(): Promise<void> {
    const title = t('voice.confirm');
    if (await confirm({ title, confirm: common('delete'), destructive: true })) onDrop();
  }

  function controls(): ReactNode {
    if (name) {
      const bin = <IconButton icon="trash-outline" label={t('voice.remove')} onPress={drop} />;
      return <Player key={name} name={name} title={t('voice.listen')} trailing={bin} />;
    }
    if (stage.is === 'recording') {
      return <Recorder recording={stage.recording} stop={voice.finish} />;
    }
    const buttons =
      stage.is === 'unkept'
        ? ([
            { icon: 'refresh', label: common('retry'), onPress: voice.finish },
            { icon: 'trash-outline', label: t('voice.remove'), onPress: voice.giveUp },
          ] as const)
        : ([
            { icon: 'mic-outline', label: t('voice.record'), onPress: voice.record },
            { icon: 'attach', label: t('voice.attach'), onPress: voice.attach },
          ] as const);
    return (
      <View className="flex-row flex-wrap gap-2">
        {buttons.map((button) => (
          <Button key={button.icon} className="grow" disabled={stage.is === 'busy'} {...button} />
        ))}
      </View>
    );
  }

  return (
    <Field
      optional
      label={t('voice')}
      hint={name ? undefined : t('voice.about', LIMITS)}
      error={problem && problem !== 'denied' ? t(`voice.${problem}`, LIMITS) : undefined}>
      {controls()}
      {problem === 'denied' && (
        <Notice
          kind="warning"
          icon="mic-off-outline"
          text={t('voice.denied')}
          action={toSettings}
        />
      )}
    </Field>
  );
}
