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

// Getters, so that a service and its native module load when they are first used.
// prettier-ignore
export const device = {
  get audio() { return audio; },
  get backgroundTasks() { return backgroundTasks; },
  get cipher() { return cipher; },
  get desktop() { return desktop; },
  get documents() { return documents; },
  get gallery() { return gallery; },
  get homeWidgets() { return homeWidgets; },
  get languages() { return languages; },
  get letterFiles() { return letterFiles; },
  get links() { return links; },
  get location() { return location; },
  get media() { return media; },
  get network() { return network; },
  get notifications() { return notifications; },
  get pictures() { return pictures; },
  get printer() { return printer; },
  get push() { return push; },
  get session() { return session; },
  get storage() { return storage; },
  get textSharing() { return textSharing; },
  get unlock() { return unlock; },
  get vault() { return vault; },
};

export type Device = typeof device;
