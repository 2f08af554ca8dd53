import { READING_DECIMALS } from '@roadtally/domain/input/reading';
import type { Vehicle } from '@roadtally/domain/records/vehicles';
import { eq } from 'drizzle-orm';

import { RECORD_TABLES } from '@/db/record-tables';
import { listRecords } from '@/db/records';
import type { Writer } from '@/db/writer';

import type { VehicleSummary } from './vehicle-queries';

export type VehicleFields = Pick<Vehicle, 'name' | 'make' | 'model' | 'year' | 'plate' | 'odometerUnit'> & {
  odometer: number | null;
};

function isReadingUnchanged({ odometer, odometerUnit }: VehicleFields, initial: VehicleSummary): boolean {
  return (
    odometerUnit === initial.vehicle.odometerUnit &&
    odometer?.toFixed(READING_DECIMALS) === initial.odometer?.toFixed(READING_DECIMALS)
  );
}

/**
 * `initial` is what the editor opened with. An unchanged reading is not stored again, because the
 * copy would outrank a later correction of the shift or maintenance record it came from.
 */
export function saveVehicle(
  writer: Writer,
  id: string,
  fields: VehicleFields,
  initial?: VehicleSummary,
): Promise<Vehicle> {
  const { odometer, ...details } = fields;
  if (initial && isReadingUnchanged(fields, initial)) return writer.update('vehicle', id, details);
  return writer.save('vehicle', id, {
    ...details,
    odometerReading: odometer,
    odometerReadAt: odometer === null ? null : writer.now.toISOString(),
  });
}

/** Deletes the vehicle's maintenance records and documents too. All transactions and shifts are kept. */
export async function deleteVehicle(writer: Writer, vehicleId: string): Promise<void> {
  for (const entity of ['maintenanceRecord', 'documentRecord'] as const) {
    const records = await listRecords(writer.tx, entity, eq(RECORD_TABLES[entity].vehicleId, vehicleId));
    for (const record of records) await writer.delete(entity, record.id);
  }
  await writer.delete('vehicle', vehicleId);
}
