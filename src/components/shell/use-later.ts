import { useEffect, useState } from 'react';

type Later = typeof import('./later');

let arrived: Later | undefined;

/** The rest of the app, which is asked for once the first screen has been drawn. */
export function useLater(): { later?: Later; failed?: boolean } {
  const [state, setState] = useState<ReturnType<typeof useLater>>({ later: arrived });

  useEffect(() => {
    if (state.later) return;
    const ask = (): Promise<void> =>
      import('./later').then(
        (later) => setState({ later: (arrived = later) }),
        () => setState({ failed: true })
      );
    const timer = setTimeout(ask, state.failed ? 5000 : 0);
    return () => clearTimeout(timer);
  }, [state]);

  return state;
}
