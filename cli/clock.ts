import type { Clock } from "@svr/domain/time";

interface Timers<Id> {
  setTimeout(task: () => void, ms: number): Id;
  clearTimeout(id: Id): void;
  setInterval(task: () => void, ms: number): Id;
  clearInterval(id: Id): void;
}

export const clockOn = <Id>(timers: Timers<Id>, now: () => number): Clock => ({
  now,
  after(ms, task) {
    const timer = timers.setTimeout(task, ms);
    return () => timers.clearTimeout(timer);
  },
  every(ms, task) {
    const timer = timers.setInterval(task, ms);
    return () => timers.clearInterval(timer);
  },
});

export const systemClock: Clock = clockOn<NodeJS.Timeout>(globalThis, Date.now);
