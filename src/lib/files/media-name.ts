/** Names of kept photos and recordings. A name is never a path, and never reused for other bytes. */
import * as v from 'valibot';

const MEDIA_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  aac: 'audio/aac',
  wav: 'audio/wav',
  flac: 'audio/flac',
  ogg: 'audio/ogg',
  webm: 'audio/webm',
  amr: 'audio/amr',
  '3gp': 'audio/3gpp',
} as const;

export type MediaExtension = keyof typeof MEDIA_TYPES;

export const mediaNameSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^[\\w-]{1,64}\\.(${Object.keys(MEDIA_TYPES).join('|')})$`))
);

export function mediaType(name: string): string {
  return MEDIA_TYPES[name.slice(name.lastIndexOf('.') + 1) as MediaExtension];
}

export function isRecording(name: string): boolean {
  return mediaType(name).startsWith('audio/');
}
