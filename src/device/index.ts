/** The real device services. Only an entry point imports this value; the app is handed it. */
import { location } from './location';
import { storage } from './storage';
import { vault } from './vault';

export const device = {
  location,
  storage,
  vault,
};

export type Device = typeof device;
