/** Android: draws each placed widget now, and again whenever the system asks. */
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { koreanDay } from '@/lib/dates/day';
import { widgetOf } from '@/lib/widgets/draw';
import { NATIVE_NAMES, WIDGET_STYLES } from '@/lib/widgets/styles';
import { androidLayout } from '@/widgets/android-layout';

import type { HomeWidgets } from './types';

export const homeWidgets: HomeWidgets | null = {
  system: 'android',

  async show(source) {
    for (const style of WIDGET_STYLES) {
      await requestWidgetUpdate({
        widgetName: NATIVE_NAMES[style],
        renderWidget: (cells) =>
          androidLayout(widgetOf(style, source), koreanDay(new Date()), cells),
      });
    }
  },

  clear: () => homeWidgets!.show({ soldiers: [], setups: [], language: 'ko' }),

  redrawFrom(read) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      const style = WIDGET_STYLES.find((each) => NATIVE_NAMES[each] === widgetInfo.widgetName);
      if (!style || widgetAction === 'WIDGET_DELETED') return;
      renderWidget(androidLayout(widgetOf(style, await read()), koreanDay(new Date()), widgetInfo));
    });
  },

  pin: (style) => requestPinWidget({ widgetName: NATIVE_NAMES[style] }),
};
