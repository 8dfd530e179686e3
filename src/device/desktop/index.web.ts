import type { Desktop } from './types';

type InstallOffer = Event & { prompt(): Promise<unknown> };

let offer: InstallOffer | null = null;
window.addEventListener('beforeinstallprompt', (event) => (offer = event as InstallOffer));

async function install(): Promise<void> {
  await offer?.prompt();
  offer = null;
}

export const desktop: Desktop | null = {
  async keepOffline(onRelease) {
    // Private windows and plain-http addresses have no service workers.
    if (!navigator.serviceWorker) return;
    const { Workbox } = await import('workbox-window');
    const worker = new Workbox('/sw.js');
    worker.addEventListener('waiting', () =>
      onRelease(() => {
        worker.addEventListener('controlling', () => window.location.reload());
        worker.messageSkipWaiting();
      })
    );
    await worker.register();
    // An installed window can stay open for weeks. Offline, the next look will do.
    window.addEventListener('focus', () => worker.update().catch(() => {}));
  },
  keepStorage: async () => (await navigator.storage?.persist()) ?? false,
  installer: () => offer && install,
};
