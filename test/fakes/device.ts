import { fakeDesktop } from './desktop';
import { fakeDocuments } from './documents';
import { fakeGallery } from './gallery';
import { fakeLinks } from './links';
import { fakeLocation } from './location';
import { fakeMedia } from './media';
import { fakeNotifications } from './notifications';
import { fakePictures } from './pictures';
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
    notifications: fakeNotifications(),
    pictures: fakePictures(),
    storage: fakeStorage(),
    unlock: fakeUnlock(),
    vault: fakeVault(),
    ...own,
  };
}
