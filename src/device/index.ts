/** The real device services. Only an entry point imports this value; the app is handed it. */
import { audio } from './audio';
import { backgroundTasks } from './background-tasks';
import { cipher } from './cipher';
import { desktop } from './desktop';
import { documents } from './documents';
import { gallery } from './gallery';
import { homeWidgets } from './home-widgets';
import { languages } from './languages';
import { letterFiles } from './letter-files';
import { links } from './links';
import { location } from './location';
import { media } from './media';
import { network } from './network';
import { notifications } from './notifications';
import { pictures } from './pictures';
import { printer } from './printer';
import { push } from './push';
import { session } from './session';
import { storage } from './storage';
import { textSharing } from './text-sharing';
import { unlock } from './unlock';
import { vault } from './vault';

export const device = {
  audio,
  backgroundTasks,
  cipher,
  desktop,
  documents,
  gallery,
  homeWidgets,
  languages,
  letterFiles,
  links,
  location,
  media,
  network,
  notifications,
  pictures,
  printer,
  push,
  session,
  storage,
  textSharing,
  unlock,
  vault,
};

export type Device = typeof device;
