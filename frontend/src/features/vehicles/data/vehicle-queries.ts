import type { DocumentRecord, MaintenanceRecord, Vehicle } from '@roadtally/domain/records/vehicles';
import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getCurrentOdometer } from '@/db/odometer';
import { findRecord, listRecords } from '@/db/records';
import { documentRecords } from '@/db/schema/vehicles';

import { listVehicleMaintenance } from './maintenance-queries';

export interface VehicleSummary {
  vehicle: Vehicle;
  /** The derived current reading, in the vehicle's unit. */
  odometer: number | null;
}

export interface VehicleDetails extends VehicleSummary {
  documents: DocumentRecord[];
  maintenance: MaintenanceRecord[];
}

async function summarizeVehicle(db: Database, vehicle: Vehicle): Promise<VehicleSummary> {
  return { vehicle, odometer: await getCurrentOdometer(db, vehicle, vehicle.odometerUnit) };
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
