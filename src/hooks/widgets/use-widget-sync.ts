/** Keeps the home-screen widgets in step with the app, and opens on the soldier of a tapped one. */
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { widgetLink } from '@/lib/widgets/link';
import { widgetNames } from '@/locales/widget-names';
import { selectSoldiers, soldierChosen } from '@/stores/slices/soldiers';
import { selectWidgetPhoto } from '@/stores/slices/widgets';

export function useWidgetSync(): void {
  const { homeWidgets } = useDevice();
  const store = useAppStore();
  const soldiers = useAppSelector(selectSoldiers);
  const setups = useAppSelector((state) => state.widgets);
  const unread = useAppSelector(
    ({ storage }) => storage.problems.soldiers ?? storage.problems.widgets
  );
  const photo = useAppSelector(selectWidgetPhoto);
  const photoUri = useMediaUri(homeWidgets && photo);
  const language = useLanguage();
  const today = useToday();
  const failure = useWords(widgetNames)('notUpdated');

  useEffect(() => {
    if (unread || photoUri === undefined) return;
    homeWidgets
      ?.show({ soldiers, setups, language, photoUri: photoUri ?? undefined })
      .catch(() => notifyError(failure));
  }, [homeWidgets, soldiers, setups, language, photoUri, unread, failure, today]);

  useEffect(() => {
    if (!homeWidgets) return;
    function opened(url: string | null): void {
      const tapped = selectSoldiers(store.getState()).find(({ id }) => widgetLink(id) === url);
      if (tapped) store.dispatch(soldierChosen(tapped.id));
    }
    void Linking.getInitialURL().then(opened);
    const links = Linking.addEventListener('url', ({ url }) => opened(url));
    return () => links.remove();
  }, [homeWidgets, store]);
}
