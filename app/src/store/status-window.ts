import { dateAt, dayStart, plusDays } from '@fleet/core/calendar';
import { DEFAULT_EXPIRING_SOON_DAYS, statusWindow, type StatusWindow } from '@fleet/core/status';
import { create } from 'zustand';
import { heldSession, serverNow, useSessionStore } from './session';

// Timers stop while a device sleeps, so none is trusted for long.
const LONGEST_WAIT_MS = 30_000;

const timeZone = () => heldSession()?.organisation.timeZone ?? 'UTC';

const windowNow = () =>
  statusWindow(
    dateAt(serverNow(), timeZone()),
    heldSession()?.organisation.expiringSoonDays ?? DEFAULT_EXPIRING_SOON_DAYS,
  );

/** The organisation's day, whatever the phone's zone. Every status on screen is derived from it. */
export const useStatusWindow = create<StatusWindow>(windowNow);

export function updateStatusWindow(): void {
  const [next, shown] = [windowNow(), useStatusWindow.getState()];
  if (next.today !== shown.today || next.soonUntil !== shown.soonUntil) useStatusWindow.setState(next);
}

useSessionStore.subscribe(updateStatusWindow);

/** Moves the day on at the organisation's midnight, until the returned function is called. */
export function followMidnight(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick() {
    clearTimeout(timer);
    updateStatusWindow();
    const midnight = dayStart(plusDays(useStatusWindow.getState().today, 1), timeZone());
    timer = setTimeout(tick, Math.min(midnight.getTime() - serverNow().getTime(), LONGEST_WAIT_MS));
  }
  tick();
  const unsubscribe = useSessionStore.subscribe(tick);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
