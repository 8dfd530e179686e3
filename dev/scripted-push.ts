/** A PushService that needs no second account: while someone is signed in, it plays a script. */
import type { PushEvent, PushService } from '@/device/push/types';
import type { NewCheer } from '@/lib/api/cheers';

const SCRIPT: (NewCheer & { afterSeconds: number })[] = [
  { afterSeconds: 3, stickerId: 'salute', text: '오늘도 이상 무!' },
  { afterSeconds: 15, stickerId: 'meal', text: '' },
  { afterSeconds: 30, stickerId: 'moon', text: '점호 다녀올게. 내일 또 연락할게.' },
];

/** Its cheers are raised as notifications. The server never had them, so the inbox lacks them. */
export function scriptedPush(): PushService {
  const handlers = new Set<(event: PushEvent) => void>();
  let timers: ReturnType<typeof setTimeout>[] = [];
  const unregister = (): void => timers.forEach(clearTimeout);

  function play(id: string, content: NewCheer): void {
    const from = { fromUid: 'script', fromName: '군화', toUid: 'script' };
    const cheer = { id, ...content, ...from, createdAt: new Date().toISOString(), read: false };
    for (const handler of handlers) handler({ type: 'cheer', cheer });
  }

  return {
    register() {
      unregister();
      timers = SCRIPT.map(({ afterSeconds, ...content }, index) =>
        setTimeout(() => play(`script-${index}`, content), afterSeconds * 1000)
      );
    },
    unregister,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
