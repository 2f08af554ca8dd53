import type { Phone } from './phone';

/** A Wednesday at noon in the browser's time zone. */
export const PLANNING_NOW = '2027-03-10T17:00:00.000Z';

export async function openLimitsAndGoals(phone: Phone) {
  await phone.openTab('More');
  await phone.tapButton(/^Limits & Goals/);
}
