/** Army, enlisted 2024-03-04: discharged on 2025-09-03 after 549 days. */
export function aSoldier(own = {}) {
  return {
    id: 'a',
    version: 'partner',
    nickname: '민준',
    category: 'army',
    enlistmentDate: '2024-03-04',
    ruleSet: 'current',
    ...own,
  };
}

/** Saved state with that one soldier in it. */
export function withSoldier(own = {}) {
  const soldier = aSoldier(own);
  return { soldiers: { list: [soldier], activeId: soldier.id } };
}

/** Noon in Korea, with 120 of his days left. */
export const MID_SERVICE = '2025-05-06T12:00:00+09:00';
