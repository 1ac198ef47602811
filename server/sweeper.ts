import type { Services, Sweep } from "./feature";

/** Runs each sweep now and at its interval. Resolves to a function that stops them and waits. */
export function startSweeps({ clock, log }: Services, sweeps: Sweep[]): () => Promise<unknown> {
  const stops = sweeps.map(({ everyMs, run }) => {
    let last: Promise<unknown> = Promise.resolve();
    let isWaiting = false;
    const tick = (): Promise<unknown> => {
      if (isWaiting) return last;
      isWaiting = true;
      return (last = last
        .then(() => {
          isWaiting = false;
          return run();
        })
        .catch((error: unknown) => log.error({ err: error }, "a sweep failed and will run again")));
    };
    void tick();
    const cancel = clock.every(everyMs, tick);
    return () => {
      cancel();
      return last;
    };
  });
  return () => Promise.all(stops.map((stop) => stop()));
}
