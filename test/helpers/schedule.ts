import { planService } from '../../src/lib/service';
import { aSoldier } from './soldiers';

/** An event of the soldier in `aSoldier`. `days` is `2025-05-22` or `2025-05-22/2025-05-26`. */
export function anEvent(type, days, own = {}) {
  const [start, end] = days.split('/');
  return {
    id: `${type}:${days}`,
    soldierId: 'a',
    type,
    start,
    ...(end && { end }),
    title: '',
    ...own,
  };
}

export function aGrant(kind, days, own = {}) {
  return { id: `${kind}:${days}`, soldierId: 'a', kind, days, title: '', ...own };
}

export function aServing(own = {}) {
  const soldier = aSoldier(own);
  return { soldier, plan: planService(soldier) };
}
