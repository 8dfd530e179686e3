import { fakeAudio } from './audio';
import { fakeBackgroundTasks } from './background-tasks';
import { fakeCipher } from './cipher';
import { fakeDesktop } from './desktop';
import { fakeDocuments } from './documents';
import { fakeGallery } from './gallery';
import { fakeHomeWidgets } from './home-widgets';
import { fakeLetterFiles, fakePrinter } from './letters';
import { fakeLinks } from './links';
import { fakeLocation } from './location';
import { fakeMedia } from './media';
import { fakeNetwork } from './network';
import { fakeNotifications } from './notifications';
import { fakePictures } from './pictures';
import { fakePush } from './push';
import { fakeSession } from './session';
import { fakeStorage } from './storage';
import { fakeTextSharing } from './text-sharing';
import { fakeUnlock } from './unlock';
import { fakeVault } from './vault';

export function fakeDevice(own = {}) {
  return {
    audio: fakeAudio(),
    backgroundTasks: fakeBackgroundTasks(),
    cipher: fakeCipher(),
    desktop: fakeDesktop(),
    documents: fakeDocuments(),
    gallery: fakeGallery(),
    homeWidgets: fakeHomeWidgets(),
    languages: { tags: () => ['en-US'] },
    letterFiles: fakeLetterFiles(),
    links: fakeLinks(),
    location: fakeLocation(),
    media: fakeMedia(),
    network: fakeNetwork(),
    notifications: fakeNotifications(),
    pictures: fakePictures(),
    printer: fakePrinter(),
    push: fakePush(),
    session: fakeSession(),
    storage: fakeStorage(),
    textSharing: fakeTextSharing(),
    unlock: fakeUnlock(),
    vault: fakeVault(),
    ...own,
  };
}
