import type { Fix } from '@roadtally/domain/routes/fixes';
import { create } from 'zustand';

import { allowsPreciseFixes, type FixHandler, type LocationAccess, type LocationTracker } from '@/device/location';

import { generateDrive } from '../demo/synthetic-drive';

const STORAGE_KEY = 'location-simulator';

/** What a phone's operating system holds. It survives a reload, as that survives a restart of the app. */
interface LocationSimulator {
  /** The user's answer to the permission dialogs, or their later choice in Settings. */
  access: LocationAccess;
  hasRequestedAccess: boolean;
  isUpdating: boolean;
  isDriving: boolean;
  drivenSeconds: number;
}

declare global {
  interface Window {
    /** Lets browser tests act as the phone's location service. */
    locationSimulator: {
      deliverFixes: FixHandler;
      changeAccess: typeof changeLocationAccess;
      state: typeof useLocationSimulator;
    };
  }
}

export const useLocationSimulator = create<LocationSimulator>(() => ({
  access: 'granted',
  hasRequestedAccess: false,
  isUpdating: false,
  isDriving: false,
  drivenSeconds: 0,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<LocationSimulator>),
}));
useLocationSimulator.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

function getAccess(): LocationAccess {
  const { access, hasRequestedAccess } = useLocationSimulator.getState();
  return hasRequestedAccess ? access : 'denied';
}

/** Delivers one fix a second while the dev panel's drive is on, continuing from where it stopped. */
function startDriveTimer(deliverFixes: FixHandler): void {
  const drive = generateDrive(1);
  for (let second = 0; second < useLocationSimulator.getState().drivenSeconds; second += 1) drive.next();
  setInterval(() => {
    const { isDriving, isUpdating, drivenSeconds } = useLocationSimulator.getState();
    if (!isDriving || !isUpdating) return;
    useLocationSimulator.setState({ drivenSeconds: drivenSeconds + 1 });
    deliverFixes([{ ...drive.next().value, t: Date.now(), accuracyM: 5 }]).catch(console.error);
  }, 1000);
}

export const browserLocation: LocationTracker = {
  defineTask: (handler) => {
    async function deliverFixes(fixes: Fix[]): Promise<void> {
      if (allowsPreciseFixes(getAccess()) && useLocationSimulator.getState().isUpdating) await handler(fixes);
    }
    window.locationSimulator = { deliverFixes, changeAccess: changeLocationAccess, state: useLocationSimulator };
    startDriveTimer(deliverFixes);
  },
  getAccess: async () => getAccess(),
  requestAccess: async () => {
    useLocationSimulator.setState({ hasRequestedAccess: true });
    return getAccess();
  },
  openSettings: async () => window.alert('On a phone this opens Settings. Here, set Location in the dev panel.'),
  startUpdates: async () => useLocationSimulator.setState({ isUpdating: true }),
  stopUpdates: async () => useLocationSimulator.setState({ isUpdating: false }),
};

/** Acts as a change in the phone's settings, followed by a return to the app. */
export function changeLocationAccess(access: LocationAccess): void {
  useLocationSimulator.setState({ access });
  document.dispatchEvent(new Event('visibilitychange'));
}
