import { SECOND } from "@svr/domain/time";
import { useCallback, useSyncExternalStore } from "react";
import { createStore } from "utils/store";

/**
 * A phone has no clock to rely on: the monotonic one stops while it sleeps, and the wall clock can
 * be set. So the time since a moment is known only as a span between the two.
 */
export function startStopwatch(): () => { least: number; most: number } {
  const [monotonic, wall] = [performance.now(), Date.now()];
  return () => {
    const least = performance.now() - monotonic;
    return { least, most: Math.max(least, Date.now() - wall) };
  };
}

const lastSeen = createStore<{ time: number; since: ReturnType<typeof startStopwatch> } | null>(
  null,
);

export const noteServerTime = (time: number): void =>
  lastSeen.set({ time, since: startStopwatch() });

/** The best guess at the server's clock. Before any answer it is the phone's. */
export function serverNow(): number {
  const seen = lastSeen.get();
  return seen ? seen.time + seen.since().most : Date.now();
}

/** The server's clock, never ahead of it. Null when it must be read again, as after sleep. */
export function certainServerNow(): number | null {
  const seen = lastSeen.get();
  if (!seen) return null;
  const { least, most } = seen.since();
  return most - least < SECOND ? seen.time + least : null;
}

/** The server's clock, rounded down to `stepMs`. The component renders again at each step. */
export function useServerNow(stepMs = SECOND): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, Math.min(stepMs, SECOND));
      const unsubscribe = lastSeen.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(serverNow() / stepMs) * stepMs);
}
