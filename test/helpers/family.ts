import ICAL from 'ical.js';

import { aSoldier } from './soldiers';

export const HTML_NICKNAME = '<img src=x>&"{{a}}';

export const LEAVE = {
  id: 'leave-1',
  type: 'leave',
  start: '2025-05-30',
  end: '2025-06-03',
  title: 'Corporal leave',
};

/** What a family link holds of `aSoldier`. */
export function aCountdown(soldier = {}, events: object[] = [LEAVE]) {
  const { nickname, category, enlistmentDate, ruleSet } = aSoldier();
  return { soldier: { category, enlistmentDate, ruleSet, nickname, ...soldier }, events };
}

/** Reads a feed with another library than the one that wrote it. `last` is the last day it covers. */
export function readCalendar(text: string) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, sequence, startDate, endDate } = new ICAL.Event(component);
    const last = endDate.clone().adjust(-1, 0, 0, 0);
    const status = component.getFirstPropertyValue('status');
    return { uid, summary, sequence, status, first: startDate.toString(), last: last.toString() };
  });
}
