import type { Services, Sweep } from "./feature";

/** Runs each sweep now and at its interval. Gives a function that stops them and waits. */
export function startSweeps({ clock, log }: Services, sweeps: Sweep[]): () => Promise<unknown> {
  const stops = sweeps.map(({ everyMs, run }) => {
    let last: Promise<unknown> = Promise.resolve();
    let isWaiting = false;
    let isFailing = false;
    const runOnce = async (): Promise<void> => {
      isWaiting = false;
      try {
        await run();
        isFailing = false;
      } catch (error) {
        if (!isFailing) log.error({ err: error }, "a sweep failed, and keeps trying");
        isFailing = true;
      }
    };
    const tick = (): Promise<unknown> => {
      if (!isWaiting) last = last.then(runOnce);
      isWaiting = true;
      return last;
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
