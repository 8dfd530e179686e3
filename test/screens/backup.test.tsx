import { fireEvent, screen } from 'expo-router/testing-library';

import { BackupScreen } from '@/components/backup/backup-screen';
import { RestoreScreen } from '@/components/backup/restore-screen';
import { CycleScreen } from '@/components/cycle/cycle-screen';
import { NotesScreen } from '@/components/notes/notes-screen';

import { M4A } from '../fakes/audio';
import { fakeMedia } from '../fakes/media';
import { aCall, backupOf, PASSPHRASE, SEALED } from '../helpers/backups';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, sees, settle, type } from './render-app';

// The real cost is paid in the unit and browser tests.
jest.mock('@noble/hashes/scrypt.js', () => {
  const { scrypt } = jest.requireActual('@noble/hashes/scrypt.js');
  return { scryptAsync: async (text, salt, cost) => scrypt(text, salt, { ...cost, N: 4 }) };
});

const ROUTES = {
  index: () => null,
  notes: NotesScreen,
  cycle: CycleScreen,
  backup: BackupScreen,
  restore: RestoreScreen,
};
const LOCKED = { cycle: { ...SEALED.cycle, locked: true } };

const open = (url, saved = {}, more = {}) =>
  renderApp(ROUTES, { url, saved: { ...withSoldier(), ...saved }, ...more });

describe('backup', () => {
  const calls = [aCall({ audioName: 'voice.m4a' })];

  test('by default a locked note goes into the file, for its owner only, and arrives locked', async () => {
    const media = fakeMedia({ 'voice.m4a': M4A });
    const old = await open('/backup', { calls, ...LOCKED }, { device: { media } });
    sees('Protected');
    type('Passphrase', PASSPHRASE);
    await press('Make a backup file');
    sees('This differs from the passphrase above.');
    type('Repeat the passphrase', PASSPHRASE);
    old.device.unlock.owner = false;
    await press('Make a backup file');
    expect(screen.queryByText('Your file is ready')).toBeNull();
    old.device.unlock.owner = true;
    await press('Make a backup file');
    await press('Send to another app');
    old.view.unmount();

    const { device, store } = await renderApp(ROUTES, { url: '/restore', saved: {} });
    [device.documents.chosen] = old.device.documents.handed;
    await press('Choose a backup file');
    type('Passphrase', PASSPHRASE);
    await press('Open the file');
    sees('민준');
    await press('Restore');
    sees('Restored');
    expect(store.getState()).toMatchObject({ ...withSoldier(), calls, ...LOCKED });
    expect(device.media.files).toEqual(media.files);
  });

  test('a passphrase is asked for only with sealed data, and doing without shows the cost', async () => {
    const plain = await open('/backup');
    expect(screen.queryByLabelText('Passphrase')).toBeNull();
    plain.view.unmount();

    await open('/backup', { places: SEALED.places });
    fireEvent(screen.getByLabelText('Lock with a passphrase'), 'valueChange', false);
    await settle();
    sees('Needs a passphrase');
  });

  test('a long restore shows its progress, and cancelling it changes nothing', async () => {
    const { device, store } = await open('/restore');
    const bytes = await backupOf({ calls }, { media: { 'voice.m4a': Buffer.alloc(2 ** 21) } });
    device.documents.chosen = { name: 'long.majung', bytes };
    await press('Choose a backup file');
    const { open: openBlock } = device.cipher;
    device.cipher.open = (...block) =>
      new Promise((resolve) => setTimeout(resolve, 1000)).then(() => openBlock(...block));

    await press('Restore');
    await settle(1000);
    sees('50%');
    await press('Cancel');
    await settle(1000);
    expect(screen.queryByRole('progressbar', { name: 'Restoring' })).toBeNull();
    expect([store.getState().calls, device.media.files.size]).toEqual([[], 0]);
  });
});
