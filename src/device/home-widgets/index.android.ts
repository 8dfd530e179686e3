/** Android: draws each placed widget now, and again whenever the system asks. */
import type { JSX } from 'react';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';

import { koreanDay } from '@/lib/dates/day';
import { widgetOf, type WidgetSource } from '@/lib/widgets/draw';
import { soldierOfPlaced } from '@/lib/widgets/slots';
import { NATIVE_NAMES, WIDGET_STYLES, type WidgetStyle } from '@/lib/widgets/styles';
import { androidLayout } from '@/widgets/android-layout';

import type { HomeWidgets } from './types';

/** In dp. From this size a device's home screen turns with it, and may never stand upright. */
const TABLET_SIDE = 600;

/**
 * While a phone is sideways, as for a video, the library sizes the bitmap for a sideways home screen.
 * The upright one would show it cut off, so the widget keeps its picture until the next update.
 */
function isSideways({ screenInfo: { screenWidthDp, screenHeightDp } }: WidgetInfo): boolean {
  return screenWidthDp > screenHeightDp && screenHeightDp < TABLET_SIDE;
}

function layoutOf(style: WidgetStyle, info: WidgetInfo, source: WidgetSource): JSX.Element {
  const soldier = soldierOfPlaced(style, String(info.widgetId), source);
  return androidLayout(widgetOf(style, soldier, source), koreanDay(new Date()), info);
}

async function draw(source: WidgetSource, isDue: (info: WidgetInfo) => boolean): Promise<void> {
  for (const style of WIDGET_STYLES) {
    const placed = await getWidgetInfo(NATIVE_NAMES[style]);
    for (const { widgetName, widgetId } of placed.filter(isDue)) {
      await requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (info) => layoutOf(style, info, source),
      });
    }
  }
}

export const homeWidgets: HomeWidgets | null = {
  system: 'android',
  show: (source) => draw(source, (info) => !isSideways(info)),
  // The library keeps one bitmap for each widget, so drawing over it erases the old one.
  clear: (language) => draw({ soldiers: [], setups: [], language }, () => true),

  redrawFrom(read) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      const style = WIDGET_STYLES.find((each) => NATIVE_NAMES[each] === widgetInfo.widgetName);
      if (!style || widgetAction === 'WIDGET_DELETED') return;
      if (widgetAction !== 'WIDGET_ADDED' && isSideways(widgetInfo)) return;
      renderWidget(layoutOf(style, widgetInfo, await read()));
    });
  },

  async placedIds(style) {
    const placed = await getWidgetInfo(NATIVE_NAMES[style]);
    return placed
      .map(({ widgetId }) => widgetId)
      .sort((a, b) => a - b)
      .map(String);
  },

  pin: (style) => requestPinWidget({ widgetName: NATIVE_NAMES[style] }),
};
