import { useEffect, useState } from 'react';

import { useDevice } from './use-device';

/**
 * The address of a kept file: `undefined` while it is looked up, `null` when there is none.
 * The file is safe from the sweep for as long as the component shows it, saved or not.
 */
export function useMediaUri(name: string | null | undefined): string | null | undefined {
  const device = useDevice();
  const [found, setFound] = useState<{ name: string; uri: string | null }>();

  useEffect(() => {
    if (!name) return;
    const { media } = device;
    let wanted = true;
    const release = media.hold(name);
    void media
      .locate(name)
      .catch(() => null)
      .then((uri) => wanted && setFound({ name, uri }));
    return () => {
      wanted = false;
      release();
    };
  }, [device, name]);

  if (!name) return null;
  return found?.name === name ? found.uri : undefined;
}
