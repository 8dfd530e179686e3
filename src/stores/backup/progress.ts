import type { Report } from '@/lib/backup/lock';
import type { Fill } from '@/lib/files/bytes';

export type Step = 'locking' | 'writing' | 'unlocking' | 'restoring';

/** Takes the share of a step that is done. Throwing stops the work, and nothing is changed. */
export type OnProgress = (step: Step, share: number) => void;

/** Wraps fills so that, together, they report their share of `total` bytes. */
export function tally(total: number, report: Report): (fill: Fill) => Fill {
  let done = 0;
  return (fill) => (append) =>
    fill((bytes) => {
      append(bytes);
      done += bytes.length;
      report(done / total);
    });
}
