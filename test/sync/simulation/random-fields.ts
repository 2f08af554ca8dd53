import type { Entity, FieldsOf } from '@roadtally/domain/records/entities';
import { MAX_AMOUNT_MINOR } from '@roadtally/domain/records/fields';
import { CATEGORY_KINDS } from '@roadtally/domain/records/ledger';
import { DOCUMENT_KINDS } from '@roadtally/domain/records/vehicles';
import { addMinutes } from 'date-fns';

import type { Random } from './random';

const TEXTS = ['Airport', "O'Hare", '"Quoted" \\ text', 'Überfahrt 🚗', '配達', '007', 'null', '{"a":[1]}', 'a\nb'];

/** Returns valid random fields for `entity`. `drawLink` returns the id of an existing record, or null. */
export function createRandomFields<Name extends Entity>(
  entity: Name,
  { drawInt, drawBoolean, drawItem, createId }: Random,
  drawLink: (target: Entity) => string | null = () => null,
): FieldsOf<Name> {
  const name = `${drawItem(TEXTS)}${drawItem(['', ` ${drawInt(1, 999)}`])}`;
  const amountMinor = drawInt(1, drawBoolean(90) ? 50_000 : MAX_AMOUNT_MINOR);
  const date = addMinutes('2026-01-01T00:00:00Z', drawInt(0, 100_000)).toISOString();
  const day = date.slice(0, 10);
  const odometer = drawInt(0, 2_000_000) / 10;
  const odometerUnit = drawItem(['mi', 'km'] as const);
  const vehicleId = drawLink('vehicle');
  const isShiftOpen = drawBoolean();

  const builders: { [Key in Entity]: () => FieldsOf<Key> } = {
    profile: () => ({ currency: drawItem(['USD', 'EUR', 'GBP']), distanceUnit: odometerUnit }),
    platform: () => ({ name, color: '#336699', archived: drawBoolean() }),
    category: () => ({ name, kind: drawItem(CATEGORY_KINDS) }),
    vehicle: () => ({ name, odometerUnit, odometerReading: odometer, odometerReadAt: date }),
    shift: () => ({
      vehicleId,
      platformIds: [drawLink('platform') ?? createId()],
      mode: 'odometer',
      status: isShiftOpen ? 'open' : 'closed',
      startAt: date,
      endAt: isShiftOpen ? null : addMinutes(date, drawInt(1, 600)).toISOString(),
      odometerUnit,
      startOdometer: odometer,
      endOdometer: isShiftOpen ? null : odometer + drawInt(0, 3000) / 10,
    }),
    shiftRoute: () => ({ polyline: '_p~iF~ps|U\\_ulL'.repeat(drawInt(1, 20)) }),
    transaction: () => ({
      type: drawItem(['income', 'expense'] as const),
      amountMinor,
      date,
      note: name,
      vehicleId,
      shiftId: drawLink('shift'),
      platformId: drawLink('platform'),
      categoryId: drawLink('category'),
    }),
    maintenanceRecord: () => ({ vehicleId: vehicleId ?? createId(), date, odometer, serviceType: name }),
    documentRecord: () => ({ vehicleId, kind: drawItem(DOCUMENT_KINDS), title: name, expiresAt: day }),
    budget: () => ({ period: 'week', limitMinor: amountMinor, previousLimits: [{ replacedOn: day, limitMinor: 1 }] }),
    savingsGoal: () => ({ name, targetMinor: amountMinor, dueDate: drawItem([day, null]) }),
    goalContribution: () => ({
      goalId: drawLink('savingsGoal') ?? createId(),
      amountMinor: drawItem([amountMinor, -amountMinor]),
      date,
    }),
    sentAlert: () => ({ key: name }),
    attachment: () => ({
      mime: 'image/jpeg',
      kind: 'receipt',
      extracted: { merchant: { value: name, confidence: drawInt(0, 100) / 100 } },
    }),
    report: () => ({
      periodStart: day,
      periodEnd: day,
      generatedAt: date,
      verifyCode: `REPORT${drawInt(100_000, 999_999)}`,
      snapshot: { income: amountMinor, expense: 0, net: amountMinor, miles: odometer, shiftCount: 1, txCount: 1 },
      snapshotHash: 'made-up',
    }),
    chatMessage: () => ({ role: 'user', text: name }),
  };
  return builders[entity]();
}
