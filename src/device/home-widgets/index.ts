/** iOS: hands WidgetKit a timeline per widget. Android and the web have files of their own. */
import { Directory, File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import { Dimensions } from 'react-native';

import { koreanDay } from '@/lib/dates/day';
import { sameData } from '@/lib/saved/same-data';
import type { WidgetSource } from '@/lib/widgets/draw';
import { NATIVE_NAMES, WIDGET_STYLES, type WidgetStyle } from '@/lib/widgets/styles';
import { iosLayout } from '@/widgets/ios-layout';
import { timelineOf, widgetScale } from '@/widgets/ios-timeline';

import type { HomeWidgets } from './types';

/** Hundreds of entries are drawn at each start, so the work pauses to let taps through. */
const ENTRIES_AT_ONCE = 25;

/** What each timeline was last made from. */
const shown = new Map<WidgetStyle, unknown>();
let lastUpdate: Promise<unknown> = Promise.resolve();

/** A widget can read only the app group's folder, so the photos, and nothing else, are kept there. */
async function sharePhotos(uris: Record<string, string>): Promise<Record<string, string>> {
  const folder = new Directory(widgetsDirectory);
  for (const old of folder.list()) if (!(old.name in uris)) old.delete();
  const copies = Object.entries(uris).map(async ([name, uri]) => {
    const shared = new File(folder, name);
    if (!shared.exists) await new File(uri).copy(shared);
    return [name, shared.uri] as const;
  });
  return Object.fromEntries(await Promise.all(copies));
}

/** The part of the source that one style's timeline is made from. */
function sourceOf(style: WidgetStyle, source: WidgetSource): WidgetSource {
  const setups = source.setups.filter((setup) => setup.style === style);
  return {
    ...source,
    setups,
    events: setups.some(({ target }) => target === 'meeting') ? source.events : [],
    photoUris: style === 'photo' ? source.photoUris : {},
  };
}

async function update(source: WidgetSource): Promise<void> {
  const today = koreanDay(new Date());
  const { width, height } = Dimensions.get('screen');
  const scale = widgetScale(Math.min(width, height));
  // The numbers matter more than a photo that cannot be copied.
  const photoUris = await sharePhotos(source.photoUris ?? {}).catch(() => ({}));

  for (const style of WIDGET_STYLES) {
    const own = sourceOf(style, { ...source, photoUris });
    const made = [today, own];
    if (sameData(shown.get(style), made)) continue;
    const entries = [];
    for (const entry of timelineOf(style, own, today, scale)) {
      entries.push(entry);
      if (entries.length % ENTRIES_AT_ONCE === 0)
        await new Promise((resolve) => setTimeout(resolve));
    }
    createWidget(NATIVE_NAMES[style], iosLayout).updateTimeline(entries);
    shown.set(style, made);
  }
}

function show(source: WidgetSource): Promise<void> {
  // One at a time, so that an older edit never lands after a newer one.
  const done = lastUpdate.then(() => update(source));
  lastUpdate = done.catch(() => undefined);
  return done;
}

export const homeWidgets: HomeWidgets | null = {
  system: 'ios',
  show,
  async clear(language) {
    await show({ soldiers: [], setups: [], language });
    // Here a photo that stays is a failure.
    await sharePhotos({});
  },
};
