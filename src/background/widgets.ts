/** Lets the system redraw a widget while the app is closed, straight from what is stored. */
import type { Device } from '@/device';
import type { WidgetSource } from '@/lib/widgets/draw';
import type { SavedSlice } from '@/stores/saved-slice';
import { savedSoldiers } from '@/stores/slices/soldiers';
import { savedWidgets, selectWidgetPhoto } from '@/stores/slices/widgets';
import { readEntry } from '@/stores/storage/entries';

import { storedLanguage } from './stored-language';

export async function storedSource(device: Device): Promise<WidgetSource> {
  async function read<State>(name: string, slice: SavedSlice<State>): Promise<State | undefined> {
    const entry = await readEntry(device, name, slice);
    return 'state' in entry ? entry.state : undefined;
  }
  const [soldiers, widgets, language] = await Promise.all([
    read('soldiers', savedSoldiers),
    read('widgets', savedWidgets),
    storedLanguage(device),
  ]);
  // Without the setups a widget might show the wrong soldier, so it asks for the app instead.
  if (!soldiers || !widgets) return { soldiers: [], setups: [], language };

  const photo = selectWidgetPhoto({ widgets });
  const photoUri = photo && (await device.media.locate(photo).catch(() => null));
  return { soldiers: soldiers.list, setups: widgets, language, photoUri: photoUri ?? undefined };
}

export function redrawWidgetsWhileClosed(device: Device): void {
  device.homeWidgets?.redrawFrom?.(() => storedSource(device));
}
