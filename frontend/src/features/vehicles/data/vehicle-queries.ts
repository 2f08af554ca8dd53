import type { DocumentRecord, MaintenanceRecord, Vehicle } from '@roadtally/domain/records/vehicles';
import { and, eq, isNull, max, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getCurrentOdometer } from '@/db/odometer';
import { findRecord, listRecords } from '@/db/records';
import { documentRecords, maintenanceRecords } from '@/db/schema/vehicles';

import { listVehicleMaintenance } from './maintenance-queries';

export interface VehicleSummary {
  vehicle: Vehicle;
  /** The derived current reading, in the vehicle's unit. */
  odometer: number | null;
  lastServiceAt: string | null;
}

export interface VehicleDetails extends VehicleSummary {
  documents: DocumentRecord[];
  maintenance: MaintenanceRecord[];
}

async function summarizeVehicle(db: Database, vehicle: Vehicle): Promise<VehicleSummary> {
  const [odometer, [lastService]] = await Promise.all([
    getCurrentOdometer(db, vehicle, vehicle.odometerUnit),
    db
      .select({ date: max(maintenanceRecords.date) })
      .from(maintenanceRecords)
      .where(and(isNull(maintenanceRecords.deletedAt), eq(maintenanceRecords.vehicleId, vehicle.id))),
  ]);
  return { vehicle, odometer, lastServiceAt: lastService?.date ?? null };
}

/** Earliest expiry first. */
async function listDocuments(db: Database, condition?: SQL): Promise<DocumentRecord[]> {
  const documents = await listRecords(db, 'documentRecord', condition);
  return documents.sort((left, right) => left.expiresAt.localeCompare(right.expiresAt));
}

export async function readVehicleOverview(
  db: Database,
): Promise<{ summaries: VehicleSummary[]; documents: DocumentRecord[] }> {
  const vehicles = await listRecords(db, 'vehicle');
  return {
    summaries: await Promise.all(vehicles.map((vehicle) => summarizeVehicle(db, vehicle))),
    documents: await listDocuments(db),
  };
}

export async function findVehicleSummary(db: Database, vehicleId: string): Promise<VehicleSummary | null> {
  const vehicle = await findRecord(db, 'vehicle', vehicleId);
  return vehicle && summarizeVehicle(db, vehicle);
}

export async function findVehicleDetails(db: Database, vehicleId: string): Promise<VehicleDetails | null> {
  const [summary, documents, maintenance] = await Promise.all([
    findVehicleSummary(db, vehicleId),
    listDocuments(db, eq(documentRecords.vehicleId, vehicleId)),
    listVehicleMaintenance(db, vehicleId),
  ]);
  return summary && { ...summary, documents, maintenance };
}
