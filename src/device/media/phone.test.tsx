/** The phone's own services for notes and backups, over Expo's file system in memory. */
import { randomBytes } from 'node:crypto';

import * as ExpoAudio from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { makeBackup } from '@/stores/backup/make';
import { readBackup, restoreBackup } from '@/stores/backup/restore';

import { aCall } from '../../../test/helpers/backups';
import { audio } from '../audio';
import { cipher } from '../cipher';
import { documents } from '../documents';
import { pictures } from '../pictures';
import { unlock } from '../unlock';
import { media } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: {}, android: {} } },
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  const aes = require('../../../test/fakes/cipher').fakeCipher();
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    AESEncryptionKey: { import: async (key) => key },
    AESSealedData: { fromCombined: (bytes) => bytes },
    aesEncryptAsync: async (plain, key, { additionalData }) => ({
      combined: () => aes.seal(key, plain, additionalData),
    }),
    // Longer than the text, as Android's buffer may be.
    aesDecryptAsync: async (sealed, key, { additionalData }) =>
      Uint8Array.of(...(await aes.open(key, sealed, additionalData)), 0, 0),
  };
});

const VOICE = [0, 255, 13, 10, 26];
const quiet = () => {};
const bytesAt = (uri) => [...new File(uri).bytesSync()];

function cached(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(Uint8Array.from(VOICE));
  return file;
}

beforeEach(() => {
  copyAsync.mockImplementation(async ({ from, to }) =>
    new File(to).write(new File(from).bytesSync())
  );
});
afterEach(() => jest.restoreAllMocks());

test('fault: recordings and photos still open after the documents folder has moved', async () => {
  const names = [
    await media.keep(cached('take.m4a').uri, 'm4a'),
    await media.keep(Uint8Array.from(VOICE), 'png'),
  ];
  const moved = new Directory(Paths.cache, 'after-the-update');
  moved.create();
  await new Directory(Paths.document, 'media').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  expect((await media.list()).map(({ name }) => name)).toEqual(names);
  for (const name of names) {
    expect(name).not.toContain('/');
    expect(await media.locate(name)).toContain('after-the-update');
    expect(bytesAt(await media.locate(name))).toEqual(VOICE);
  }
});

test('a write that fails halfway leaves no file', async () => {
  const before = await media.list();
  const failing = async (append) => {
    append(Uint8Array.from(VOICE));
    throw new Error('full');
  };
  await expect(media.write('half.m4a', failing)).rejects.toThrow('full');
  expect(await media.list()).toEqual(before);
});

test('a backup is shared, saved to a folder, picked again and restored', async () => {
  const audioName = await media.keep(Uint8Array.from(VOICE), 'm4a');
  const order = { recordings: true, madeAt: new Date(), random: randomBytes };
  const states = { calls: [aCall({ audioName })] };
  const made = await makeBackup({ cipher, documents, media }, states, order, quiet);
  await made.share();
  expect(shareAsync.mock.calls[0][0]).toContain(made.name);

  const folder = new Directory(Paths.cache, 'chosen');
  folder.create();
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
    .mockResolvedValue(folder);
  expect([await made.save(), await made.save()]).toEqual([false, true]);

  await media.remove(audioName);
  const saved = new File(folder, made.name);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: saved.uri }] });
  expect(await documents.pick('*/*', made.size - 1)).toBe('tooLarge');
  const picked = await documents.pick('*/*', made.size);
  const backup = await readBackup(picked, { cipher }, quiet);
  await restoreBackup(
    { media, keeper: { restore: async () => ({ ok: true }) } },
    backup,
    'file',
    quiet
  );
  picked.discard();
  expect(backup.states).toEqual(states);
  expect(bytesAt(await media.locate(audioName))).toEqual(VOICE);
  expect([saved.exists, new File(picked.uri).exists]).toEqual([true, false]);
});

test('a document that a drive streams is copied whole', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: cached('streamed').uri }] });
  // Android's `copy` transfers as many bytes as the source's size, and a pipe's is 0.
  if (Platform.OS === 'android') {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (to) => to.create());
  }
  const picked = await documents.pick('*/*', 100);
  expect([...(await picked.read(0, 100))]).toEqual(VOICE);
});

test('a photo that is cut short is refused as damaged', async () => {
  const photo = cached('photo');
  photo.write(Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 7, 7));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: photo.uri, width: 9, height: 9 }] });
  expect(await pictures.pick(1600)).toBe('damaged');
});

test('erasing the device takes the last backup and the picked photos out of the cache', async () => {
  const made = await documents.make('all.majung', async (append) => append(Uint8Array.from(VOICE)));
  await made.share();
  const photos = new Directory(Paths.cache, 'ImagePicker');
  photos.create();
  const copies = [new File(shareAsync.mock.lastCall[0]), photos];
  expect(copies.map(({ exists }) => exists)).toEqual([true, true]);
  documents.eraseCopies();
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
});

test('the lock needs a screen lock, and opens for the owner only', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(0).mockResolvedValue(1);
  expect([await unlock.availability(), await unlock.availability()]).toEqual(['unset', 'ready']);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await unlock.ask('Unlock', 'Cancel')).toBe(false);
});

test('recording starts only when allowed, and stopping frees the microphone', async () => {
  const recorder = {
    uri: cached('take.m4a').uri,
    prepareToRecordAsync: jest.fn(),
    addListener: () => ({ remove() {} }),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  ExpoAudio.AudioModule.AudioRecorder.mockImplementation(() => recorder);
  ExpoAudio.requestRecordingPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  expect(await audio.record()).toBe('denied');
  expect(recorder.record).not.toHaveBeenCalled();

  const take = await (await audio.record()).stop();
  expect([...(await take.read(0, 12))]).toEqual(VOICE);
  expect(recorder.release).toHaveBeenCalledTimes(1);
  take.discard();
  expect(new File(take.uri).exists).toBe(false);
});

test('a recording that has played to its end starts over, through the speaker', async () => {
  const player = { duration: 9, currentTime: 9, addListener: jest.fn(), seekTo: jest.fn() };
  ExpoAudio.createAudioPlayer.mockReturnValue(player);
  await new Promise((playing, failed) => {
    player.play = playing;
    audio.load('file:///voice.m4a', quiet, failed).play();
  });
  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(ExpoAudio.setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});
