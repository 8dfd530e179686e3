/** iOS: hands WidgetKit a timeline per widget. Android and the web have files of their own. */
import { Directory, File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import { Dimensions } from 'react-native';

import { koreanDay } from '@/lib/dates/day';
import { sameData } from '@/lib/saved/same-data';
import type { WidgetSource } from '@/lib/widgets/draw';
import { setupOf } from '@/lib/widgets/setup';
import { NATIVE_NAMES, WIDGET_STYLES, type WidgetStyle } from '@/lib/widgets/styles';
import { iosLayout } from '@/widgets/ios-layout';
import { timelineOf, widgetScale } from '@/widgets/ios-timeline';

import type { HomeWidgets } from './types';

/** A thousand entries are drawn at each start, so the work pauses to let taps through. */
const ENTRIES_AT_ONCE = 25;

/** What each timeline was last made from. */
const shown = new Map<WidgetStyle, unknown>();
let lastUpdate: Promise<unknown> = Promise.resolve();

/** A widget can read only the app group's folder, so the photo, and nothing else, is kept there. */
async function sharePhoto(uri: string | undefined): Promise<string | undefined> {
  const folder = new Directory(widgetsDirectory);
  const photo = uri ? new File(uri) : undefined;
  for (const old of folder.list()) if (old.name !== photo?.name) old.delete();
  if (!photo) return undefined;
  const shared = new File(folder, photo.name);
  if (!shared.exists) await photo.copy(shared);
  return shared.uri;
}

async function update(source: WidgetSource): Promise<void> {
  const today = koreanDay(new Date());
  const { width, height } = Dimensions.get('screen');
  const scale = widgetScale(Math.min(width, height));
  // The numbers matter more than a photo that cannot be copied.
  const sharedUri = await sharePhoto(source.photoUri).catch(() => undefined);

  for (const style of WIDGET_STYLES) {
    const photoUri = style === 'photo' ? sharedUri : undefined;
    const own = setupOf(style, source.setups, source.soldiers);
    const made = [today, source.language, own, photoUri];
    if (sameData(shown.get(style), made)) continue;
    const entries = [];
    for (const entry of timelineOf(style, { ...source, photoUri }, today, scale)) {
      entries.push(entry);
      if (entries.length % ENTRIES_AT_ONCE === 0)
        await new Promise((resolve) => setTimeout(resolve));
    }
    createWidget(NATIVE_NAMES[style], iosLayout).updateTimeline(entries);
    shown.set(style, made);
  }
}

export const homeWidgets: HomeWidgets | null = {
  system: 'ios',
  show(source) {
    // One at a time, so that an older edit never lands after a newer one.
    const done = lastUpdate.then(() => update(source));
    lastUpdate = done.catch(() => undefined);
    return done;
  },
  clear: () => homeWidgets!.show({ soldiers: [], setups: [], language: 'ko' }),
};
