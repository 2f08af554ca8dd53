import type { Shift } from '@roadtally/domain/records/shifts';
import { getEnteredDistance } from '@roadtally/domain/shifts/rules';
import { getShiftDistanceM, sumDurationMs } from '@roadtally/domain/totals/shift-measures';

import { formatPlatformNames } from '@/components/catalog-options';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { ReportContent } from '../data/report-content';
import type { Table, TableRow } from './table';

function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

function formatTimes({ startAt, endAt }: Shift, { formatDate }: Format): string {
  const end = endAt === null ? i18n.t('reports.pdf.stillOpen') : formatDate(endAt, 'time');
  return i18n.t('periods.range', { start: formatDate(startAt, 'time'), end });
}

function formatReadings(shift: Shift, { formatNumber, formatReading }: Format): string {
  const { mode, startOdometer, endOdometer, odometerUnit } = shift;
  if (mode === 'gps' && getEnteredDistance(shift) === null) return i18n.t('reports.pdf.gps');
  if (startOdometer === null || endOdometer === null) return formatReading(startOdometer, odometerUnit);
  return i18n.t('periods.range', { start: formatNumber(startOdometer), end: formatReading(endOdometer, odometerUnit) });
}

export function buildShiftTable({ shifts, totals, catalog, generatedAt }: ReportContent, format: Format): Table {
  const title = i18n.t('reports.pdf.shifts');
  if (shifts.length === 0) return { title, columns: [], rows: [], note: i18n.t('reports.pdf.noShifts') };

  // A vehicle that every shift shares is named once, in the title.
  const vehicleNames = shifts.map((shift) => catalog.vehicles.find(({ id }) => id === shift.vehicleId)?.name);
  const hasSingleVehicle = new Set(vehicleNames).size === 1;

  const shiftRows = shifts.map((shift, index): TableRow => ({
    cells: [
      format.formatDate(shift.startAt, 'weekdayAndDay'),
      formatTimes(shift, format),
      joinLabels(formatPlatformNames(catalog, shift.platformIds), hasSingleVehicle ? undefined : vehicleNames[index]),
      formatReadings(shift, format),
      format.formatDuration(sumDurationMs([shift], generatedAt)),
      format.formatDistance(getShiftDistanceM(shift)),
    ],
  }));
  const totalCells = [format.formatDuration(totals.durationMs), format.formatDistance(totals.distanceM)];

  return {
    title: hasSingleVehicle ? joinLabels(title, vehicleNames[0]) : title,
    columns: [
      { label: i18n.t('reports.pdf.date'), kind: 'text', widthPercent: 11 },
      { label: i18n.t('reports.pdf.time'), kind: 'text', widthPercent: 18 },
      {
        label: i18n.t(hasSingleVehicle ? 'terms.platforms' : 'reports.pdf.platformsAndVehicle'),
        kind: 'wrapping',
        widthPercent: 29,
      },
      { label: i18n.t('reports.pdf.odometer'), kind: 'text', widthPercent: 21 },
      { label: i18n.t('terms.hours'), kind: 'numeric', widthPercent: 10 },
      { label: i18n.t('reports.fields.miles'), kind: 'numeric', widthPercent: 11 },
    ],
    rows: [...shiftRows, { cells: [i18n.t('reports.pdf.total'), '', '', '', ...totalCells], isTotal: true }],
    note: i18n.t('reports.pdf.shiftNote'),
  };
}
