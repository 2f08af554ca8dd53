import { type ReactNode, useEffect, useState } from 'react';

// During a reload, the previous page can hold the lock for a moment.
const LOCK_NOTICE_DELAY_MS = 1000;

const lockAcquired = new Promise<void>((resolve) => {
  void navigator.locks.request('roadtally-preview', () => {
    resolve();
    // Never settles, so the lock is held until the tab closes.
    return new Promise(() => undefined);
  });
});

/** The browser's SQLite file can be open in one tab only. */
export function SingleTabGuard({ children }: { children: ReactNode }): ReactNode {
  const [status, setStatus] = useState<'pending' | 'blocked' | 'acquired'>('pending');
  useEffect(() => {
    const timer = setTimeout(() => setStatus('blocked'), LOCK_NOTICE_DELAY_MS);
    void lockAcquired.then(() => {
      clearTimeout(timer);
      setStatus('acquired');
    });
    return () => clearTimeout(timer);
  }, []);

  if (status === 'acquired') return children;
  return (
    status === 'blocked' && (
      <p style={{ margin: 'auto', padding: 24, font: '16px system-ui' }}>
        The preview is open in another tab. Close that tab to continue here, or use a private window as a second phone.
      </p>
    )
  );
}
