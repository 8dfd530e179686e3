import { fakeDesktop } from './desktop';
import { fakeDocuments } from './documents';
import { fakeGallery } from './gallery';
import { fakeLinks } from './links';
import { fakeLocation } from './location';
import { fakeMedia } from './media';
import { fakeNetwork } from './network';
import { fakeNotifications } from './notifications';
import { fakePictures } from './pictures';
import { fakePush } from './push';
import { fakeSession } from './session';
import { fakeStorage } from './storage';
import { fakeUnlock } from './unlock';
import { fakeVault } from './vault';

export function fakeDevice(own = {}) {
  return {
    desktop: fakeDesktop(),
    documents: fakeDocuments(),
    gallery: fakeGallery(),
    links: fakeLinks(),
    location: fakeLocation(),
    media: fakeMedia(),
    network: fakeNetwork(),
    notifications: fakeNotifications(),
    pictures: fakePictures(),
    push: fakePush(),
    session: fakeSession(),
    storage: fakeStorage(),
    unlock: fakeUnlock(),
    vault: fakeVault(),
    ...own,
  };
}
