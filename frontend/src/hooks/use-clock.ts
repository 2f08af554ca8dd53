import { formatCalendarDate, parseCalendarDate } from '@roadtally/domain/time/dates';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const DAY_CHECK_INTERVAL_MS = 15_000;

/** Calls `listener` each time the app returns to the foreground. */
export function useOnForeground(listener: () => void): void {
  const onForeground = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onForeground());
    return () => subscription.remove();
  }, []);
}

/** Calls `listener` at an interval and on returning to the foreground, since timers pause in the background. */
function useTicker(listener: () => void, intervalMs: number): void {
  const onTick = useEffectEvent(listener);
  useOnForeground(listener);
  useEffect(() => {
    const timer = setInterval(() => onTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}

export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  useTicker(() => setNow(new Date()), intervalMs);
  return now;
}

/** Returns the start of the local day, and re-renders only when the day changes. */
export function useToday(): Date {
  const [today, setToday] = useState(() => formatCalendarDate(new Date()));
  useTicker(() => setToday(formatCalendarDate(new Date())), DAY_CHECK_INTERVAL_MS);
  return parseCalendarDate(today);
}
