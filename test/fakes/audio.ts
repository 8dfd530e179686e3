import { sourceOf } from '../helpers/bytes';

export const M4A = Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0');

/** Tests set `allowed`, and read `recording` and `played`. Every file lasts 95 seconds. */
export function fakeAudio() {
  const audio = {
    allowed: true,
    recording: false,
    played: [],
    async record() {
      if (!audio.allowed) return 'denied';
      const startedAt = Date.now();
      audio.recording = true;
      return {
        seconds: () => (Date.now() - startedAt) / 1000,
        state: () => 'recording',
        async stop() {
          audio.recording = false;
          return { ...sourceOf(M4A), uri: 'file:///cache/take.m4a', discard() {} };
        },
      };
    },
    load(uri, onStatus) {
      const status = { playing: false, position: 0, length: 95 };
      const report = (change) => onStatus({ ...Object.assign(status, change) });
      queueMicrotask(() => report({}));
      return {
        play() {
          audio.played.push(uri);
          report({ playing: true });
        },
        pause: () => report({ playing: false }),
        seek: (position) => report({ position }),
        close() {},
      };
    },
  };
  return audio;
}
