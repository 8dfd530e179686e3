import type { TemporaryFile } from '@/lib/files/bytes';

/** Clear speech at about half a megabyte a minute. */
export const VOICE_BITS_PER_SECOND = 64_000;

export interface Recording {
  seconds(): number;
  /** The system pauses a recording for a call, and ends one when the microphone or the disk fails. */
  state(): 'recording' | 'paused' | 'ended';
  resume(): void;
  /** Frees the microphone. Called once. */
  stop(): Promise<TemporaryFile>;
}

export interface PlaybackStatus {
  playing: boolean;
  position: number;
  /** In seconds; 0 while unknown. */
  length: number;
}

export interface Playback {
  /** Goes on, or starts again after the end. */
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  close(): void;
}

export interface Audio {
  /** Asks for the microphone if it has to, and starts. Throws when there is none to be had. */
  record(): Promise<Recording | 'denied'>;
  /** Loads a file, paused. */
  load(uri: string, onStatus: (status: PlaybackStatus) => void, onError: () => void): Playback;
}
