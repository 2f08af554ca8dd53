import type { ReactNode } from 'react';

import type { LocationAccess } from '@/device/location';

import { changeLocationAccess, useLocationSimulator } from '../stand-ins/browser-location';

const ACCESS_LABELS: Record<LocationAccess, string> = {
  granted: 'Always',
  whileUsing: 'While using',
  approximate: 'Approximate',
  denied: 'Denied',
  servicesOff: 'Switched off',
};

function setDriving(isDriving: boolean): void {
  useLocationSimulator.setState({ isDriving });
}

export function DriveSection(): ReactNode {
  const { access, isDriving, isUpdating } = useLocationSimulator();
  return (
    <section>
      <h3>GPS</h3>
      <div>{isUpdating ? 'The app is receiving location updates.' : 'Start a GPS shift to receive the drive.'}</div>
      <label style={{ display: 'block' }}>
        <input type="checkbox" checked={isDriving} onChange={(event) => setDriving(event.target.checked)} /> Replay a
        drive
      </label>
      <label>
        Location{' '}
        <select value={access} onChange={(event) => changeLocationAccess(event.target.value as LocationAccess)}>
          {Object.entries(ACCESS_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}
