/** The browser's own recorder and player, which add nothing to the first download. */
import { blobSource } from '../media/blobs';
import { type Audio as AudioService, VOICE_BITS_PER_SECOND } from './types';

// Preferred, because an iPhone must be able to play it after a restore.
const AAC = 'audio/mp4;codecs=mp4a.40.2';

export const audio: AudioService = {
  async record() {
    const stream = await navigator.mediaDevices
      .getUserMedia({ audio: true })
      .catch((error: DOMException) => {
        if (error.name !== 'NotAllowedError') throw error;
      });
    if (!stream) return 'denied';
    const recorder = new MediaRecorder(stream, {
      mimeType: MediaRecorder.isTypeSupported(AAC) ? AAC : undefined,
      audioBitsPerSecond: VOICE_BITS_PER_SECOND,
    });
    // Also fires when the microphone is unplugged, so what was said until then is kept.
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    const startedAt = performance.now();
    return {
      seconds: () => (performance.now() - startedAt) / 1000,
      state: () => (recorder.state === 'inactive' ? 'ended' : recorder.state),
      resume: () => recorder.resume(),
      async stop() {
        recorder.stop();
        const blob = await recorded;
        for (const track of stream.getTracks()) track.stop();
        const uri = URL.createObjectURL(blob);
        return { ...blobSource(blob), uri, discard: () => URL.revokeObjectURL(uri) };
      },
    };
  },

  load(uri, onStatus, onError) {
    const element = new Audio(uri);
    const open = new AbortController();
    const report = (): void =>
      onStatus({
        playing: !element.paused,
        position: element.currentTime,
        length: Number.isFinite(element.duration) ? element.duration : 0,
      });
    for (const event of ['play', 'pause', 'timeupdate', 'durationchange']) {
      element.addEventListener(event, report, { signal: open.signal });
    }
    element.addEventListener('error', onError, { signal: open.signal });
    return {
      // It also rejects on a quick pause. A file that cannot be played raises the error event.
      play: () => void element.play().catch(report),
      pause: () => element.pause(),
      seek: (seconds) => void (element.currentTime = seconds),
      close() {
        open.abort();
        element.pause();
      },
    };
  },
};
