/** Recording and playback through expo-audio. Both pause while the app is in the background. */
import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteFile, fileSource } from '../media/files';
import { type Audio, VOICE_BITS_PER_SECOND } from './types';

// AAC in an .m4a, which both phones and every browser play. The recorder's constructor reads its
// platform's options from the top level.
const VOICE = {
  ...RecordingPresets.HIGH_QUALITY,
  ...RecordingPresets.HIGH_QUALITY[Platform.OS === 'ios' ? 'ios' : 'android'],
  numberOfChannels: 1,
  bitRate: VOICE_BITS_PER_SECOND,
};

const END_SLACK_SECONDS = 0.1;

const setMode = (allowsRecording: boolean): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

export const audio: Audio = {
  async record() {
    if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
    await setMode(true);
    const recorder = new AudioModule.AudioRecorder(VOICE);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      recorder.release();
      throw error;
    }
    // After iOS resets its media services, the recorder points at a new, empty file.
    const file = new File(recorder.uri!);
    let ended = false;
    const watching = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
      ended ||= isFinished;
    });
    return {
      seconds: () => recorder.getStatus().durationMillis / 1000,
      state: () => (ended ? 'ended' : recorder.isRecording ? 'recording' : 'paused'),
      resume() {
        // iOS may have halted it without the library knowing, which then ignores `record`.
        recorder.pause();
        recorder.record();
      },
      async stop() {
        try {
          watching.remove();
          await recorder.stop();
          return { ...fileSource(file), uri: file.uri, discard: () => deleteFile(file) };
        } finally {
          recorder.release();
        }
      },
    };
  },

  load(uri, onStatus, onError) {
    const player = createAudioPlayer({ uri }, { updateInterval: 250 });
    const watching = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return onError();
      // Android's player would set off again at the next seek.
      if (status.didJustFinish) player.pause();
      onStatus({
        playing: status.playing && !status.didJustFinish,
        position: status.currentTime,
        length: status.duration || 0,
      });
    });

    async function play(): Promise<void> {
      await setMode(false);
      if (player.duration > 0 && player.currentTime >= player.duration - END_SLACK_SECONDS) {
        await player.seekTo(0);
      }
      player.play();
    }

    return {
      play: () => void play().catch(onError),
      pause: () => player.pause(),
      seek: (seconds) => void player.seekTo(seconds).catch(onError),
      close() {
        watching.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
