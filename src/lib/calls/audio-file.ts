/** Tells audio from other files by its first bytes: a file from a messenger often has no useful name. */
import { type ByteSource, MB } from '../files/bytes';
import type { MediaExtension } from '../files/media-name';

export const MAX_AUDIO_BYTES = 300 * MB;
export const MAX_RECORDING_SECONDS = 3600;

const SIGNATURES: [RegExp, MediaExtension][] = [
  [/^.{4}ftyp3g/s, '3gp'],
  [/^.{4}ftyp(M4[AB]|mp4|iso|dash|MSNV)/s, 'm4a'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'aac'],
  [/^(ID3[\x02-\x04]|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/, 'mp3'],
  [/^RIFF.{4}WAVE/s, 'wav'],
  [/^fLaC/, 'flac'],
  [/^OggS/, 'ogg'],
  [/^\x1aE\xdf\xa3/, 'webm'],
  [/^#!AMR/, 'amr'],
];

export async function audioExtension(file: ByteSource): Promise<MediaExtension | undefined> {
  const head = String.fromCharCode(...(await file.read(0, 12)));
  return SIGNATURES.find(([signature]) => signature.test(head))?.[1];
}
