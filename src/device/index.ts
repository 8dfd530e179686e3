/** The real device services. Only an entry point imports this value; the app is handed it. */
import { desktop } from './desktop';
import { documents } from './documents';
import { gallery } from './gallery';
import { links } from './links';
import { location } from './location';
import { media } from './media';
import { network } from './network';
import { notifications } from './notifications';
import { pictures } from './pictures';
import { push } from './push';
import { session } from './session';
import { storage } from './storage';
import { unlock } from './unlock';
import { vault } from './vault';

export const device = {
  desktop,
  documents,
  gallery,
  links,
  location,
  media,
  network,
  notifications,
  pictures,
  push,
  session,
  storage,
  unlock,
  vault,
};

export type Device = typeof device;
