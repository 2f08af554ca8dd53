import { type ReactNode, useState } from 'react';

import { createApiClient, createHttpClient } from '@/api/client';
import type { Session } from '@/session/session-manager';

import { SERVER_URL } from '../preview/server-url';
import { useCameraSwitch } from '../stand-ins/browser-photos';
import { sendLocalReceipt } from '../stand-ins/local-billing';
import { emitConnectivityEvent, useOfflineSwitch } from '../stand-ins/switchable-network';

function readSession(): Session | null {
  return JSON.parse(localStorage.getItem('session') ?? 'null') as Session | null;
}

function setOffline(isOffline: boolean): void {
  useOfflineSwitch.setState({ isOffline });
}

export function SwitchesSection(): ReactNode {
  const isOffline = useOfflineSwitch((state) => state.isOffline);
  const isCameraDenied = useCameraSwitch((state) => state.isDenied);
  const [session] = useState(readSession);

  async function setPro(token: string, isPro: boolean): Promise<void> {
    await sendLocalReceipt(
      createApiClient(createHttpClient(SERVER_URL), () => token),
      isPro ? 'active' : 'canceled',
    );
    emitConnectivityEvent();
  }

  return (
    <section>
      <h3>Switches</h3>
      <label>
        <input type="checkbox" checked={isOffline} onChange={(event) => setOffline(event.target.checked)} /> Offline
      </label>{' '}
      <label>
        <input
          type="checkbox"
          checked={isCameraDenied}
          onChange={(event) => useCameraSwitch.setState({ isDenied: event.target.checked })}
        />{' '}
        Camera refused
      </label>{' '}
      {session && (
        <label>
          <input
            type="checkbox"
            defaultChecked={session.user.isPro}
            onChange={(event) => void setPro(session.token, event.target.checked)}
          />{' '}
          Pro
        </label>
      )}
    </section>
  );
}
