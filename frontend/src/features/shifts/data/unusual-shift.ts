import type { DistanceUnit } from '@roadtally/domain/records/fields';
import {
  getEnteredDistance,
  isLongDistance,
  isLongShift,
  LONG_SHIFT_HOURS,
  type ShiftReadings,
  type ShiftTimes,
} from '@roadtally/domain/shifts/rules';
import { sumDurationMs } from '@roadtally/domain/totals/shift-measures';

import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

type EnteredShift = ShiftTimes & ShiftReadings & { odometerUnit: DistanceUnit };

interface Question {
  title: string;
  message: string;
  confirmLabel?: string;
}

function listQuestions(shift: EnteredShift, format: Format, now: Date): Question[] {
  const distance = getEnteredDistance(shift);
  const questions: Question[] = [];
  if (isLongDistance(shift)) {
    questions.push({
      title: i18n.t('shifts.longDistance.title', { distance: format.formatReading(distance, shift.odometerUnit) }),
      message: i18n.t('shifts.longDistance.message'),
    });
  }
  if (isLongShift(shift, now)) {
    questions.push({
      title: i18n.t('shifts.long.confirmTitle', { duration: format.formatDuration(sumDurationMs([shift], now)) }),
      message: i18n.t('shifts.long.confirmMessage', { hours: String(LONG_SHIFT_HOURS) }),
    });
  }
  if (shift.startOdometer !== null && distance === null) {
    questions.push({
      title: i18n.t('shifts.noEndReading.title'),
      message: i18n.t('shifts.noEndReading.message'),
      confirmLabel: i18n.t('shifts.noEndReading.confirm'),
    });
  }
  return questions;
}

/**
 * Asks about the values of an ended shift that are valid but probably mistakes; null when there are none.
 * Several questions are merged, because iOS cannot present a sheet while another is closing.
 */
export function getUnusualShiftQuestion(shift: EnteredShift, format: Format, now: Date): Question | null {
  const questions = shift.endAt === null ? [] : listQuestions(shift, format, now);
  if (questions.length <= 1) return questions[0] ?? null;
  return {
    title: i18n.t('shifts.confirmSeveralTitle'),
    message: questions.map(({ title, message }) => `${title} ${message}`).join('\n\n'),
  };
}
