/** Keeps the widgets counting while the app is closed, straight from what is stored. */
import type { Device } from '@/device';
import { locatePhotos } from '@/device/home-widgets/photos';
import type { WidgetSource } from '@/lib/widgets/draw';
import { photoNames } from '@/lib/widgets/setup';
import type { SavedSlice } from '@/stores/saved-slice';
import { savedEvents } from '@/stores/slices/events';
import { savedPlacedWidgets } from '@/stores/slices/placed-widgets';
import { savedSoldiers } from '@/stores/slices/soldiers';
import { savedWidgets } from '@/stores/slices/widgets';
import { readEntry } from '@/stores/storage/entries';

import { storedLanguage } from './stored-language';

export async function storedSource(device: Device): Promise<WidgetSource> {
  async function read<State>(name: string, slice: SavedSlice<State>): Promise<State | undefined> {
    const entry = await readEntry(device, name, slice);
    return 'state' in entry ? entry.state : undefined;
  }
  const [soldiers, setups, events, placed, language] = await Promise.all([
    read('soldiers', savedSoldiers),
    read('widgets', savedWidgets),
    read('events', savedEvents),
    read('placedWidgets', savedPlacedWidgets),
    storedLanguage(device),
  ]);
  // With a part missing a widget might show the wrong soldier or date, so it asks for the app.
  if (!soldiers || !setups || !events) return { soldiers: [], setups: [], language };

  const photoUris = await locatePhotos(device.media, photoNames(setups));
  return { soldiers: soldiers.list, setups, events, placed, language, photoUris };
}

/** Storage that does not read just now must not replace timelines that are still good. */
async function renewTimelines(device: Device): Promise<boolean> {
  const source = await storedSource(device);
  if (source.soldiers.length) await device.homeWidgets?.show(source);
  return true;
}

/** Android asks for each redraw by itself. On iOS a background task extends the timelines. */
export function redrawWidgetsWhileClosed(device: Device): void {
  const { homeWidgets, backgroundTasks } = device;
  if (homeWidgets?.redrawFrom) homeWidgets.redrawFrom(() => storedSource(device));
  else backgroundTasks?.repeat('widgets', () => renewTimelines(device).catch(() => false));
}
