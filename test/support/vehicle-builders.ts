import type { DocumentRecord, Vehicle } from '@roadtally/domain/records/vehicles';

import type { MaintenanceFields } from '@/features/vehicles/data/maintenance-writes';

import { buildChange } from './builders';

export const VEHICLE_ID = '00000000-0000-4000-8000-000000000101';
export const MAINTENANCE_ID = '00000000-0000-4000-8000-000000000102';

export function buildVehicle(fields: Partial<Vehicle> = {}) {
  return buildChange('vehicle', {
    id: VEHICLE_ID,
    name: 'Prius',
    odometerUnit: 'mi',
    odometerReading: 10_000,
    odometerReadAt: '2020-01-01T12:00:00.000Z',
    ...fields,
  });
}

export function buildDocument(fields: Partial<DocumentRecord> = {}) {
  return buildChange('documentRecord', { kind: 'insurance', title: 'Insurance', expiresAt: '2099-03-10', ...fields });
}

export function buildMaintenanceFields(fields: Partial<MaintenanceFields> = {}): MaintenanceFields {
  return {
    vehicleId: VEHICLE_ID,
    serviceType: 'Oil change',
    date: '2026-03-01T17:00:00.000Z',
    costMinor: 8900,
    odometer: null,
    note: '',
    attachmentId: null,
    ...fields,
  };
}
