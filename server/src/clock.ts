export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface SettableClock extends Clock {
  /** Sets the clock, which runs on from there. */
  set(now: Date): void;
  /** Stops the clock at an instant, until it is set again. */
  hold(now: Date): void;
}

export function settableClock(): SettableClock {
  let offsetMs = 0;
  let heldAt: Date | undefined;
  return {
    now: () => new Date(heldAt ?? Date.now() + offsetMs),
    set(now) {
      offsetMs = now.getTime() - Date.now();
      heldAt = undefined;
    },
    hold(now) {
      heldAt = now;
    },
  };
}
