/** Keeps the home-screen widgets in step with the app, and opens on the soldier of a tapped one. */
import { getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { widgetLink } from '@/lib/widgets/link';
import { widgetNames } from '@/locales/widget-names';
import { selectSoldiers, soldierChosen } from '@/stores/slices/soldiers';

import { useWidgetSource } from './use-widget-source';

export function useWidgetSync(): void {
  const { homeWidgets } = useDevice();
  const store = useAppStore();
  const unread = useAppSelector(
    ({ storage: { problems } }) => problems.soldiers ?? problems.widgets ?? problems.events
  );
  const { source, located } = useWidgetSource(useAppSelector((state) => state.widgets));
  const today = useToday();
  const failure = useWords(widgetNames)('notUpdated');

  useEffect(() => {
    if (!unread && located) homeWidgets?.show(source).catch(() => notifyError(failure));
  }, [homeWidgets, source, located, unread, failure, today]);

  useEffect(() => {
    if (!homeWidgets) return;
    function opened(url: string | null): void {
      const tapped = selectSoldiers(store.getState()).find(({ id }) => widgetLink(id) === url);
      if (tapped) store.dispatch(soldierChosen(tapped.id));
    }
    // React Native's own launch address is empty where a background task started the app.
    opened(getLinkingURL());
    const links = Linking.addEventListener('url', ({ url }) => opened(url));
    return () => links.remove();
  }, [homeWidgets, store]);
}
