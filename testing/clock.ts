/**
 * A Clock that tests move. It stands still, or with `running` also follows real time, which
 * browser tests need. Moving it waits for the work that its timers start.
 */
export class TestClock {
  #timers = new Set();
  #origin;
  #running;

  constructor({ start = Date.UTC(2027, 3, 17, 9), running = false } = {}) {
    this.#running = running;
    this.#origin = start - this.#elapsed();
  }

  now = () => this.#origin + this.#elapsed();
  after = (ms, task) => this.#schedule({ dueAt: this.now() + ms, task });
  every = (ms, task) => this.#schedule({ dueAt: this.now() + ms, task, period: ms });

  /** Lives through `ms`: every timer fires at its own time, as often as it is due. */
  async advance(ms) {
    const end = this.now() + ms;
    for (let timer; (timer = this.#dueBy(end)[0]);) {
      this.#moveTo(timer.dueAt);
      await this.#fire(timer);
    }
    this.#moveTo(end);
  }

  /** Sleeps through `ms`: each overdue timer fires once, at the end. */
  async jump(ms) {
    this.#origin += ms;
    for (const timer of this.#dueBy(this.now())) await this.#fire(timer);
  }

  #elapsed() {
    return this.#running ? Math.floor(performance.now()) : 0;
  }

  #moveTo(time) {
    this.#origin += Math.max(0, time - this.now());
  }

  #dueBy(time) {
    return [...this.#timers].filter(({ dueAt }) => dueAt <= time).sort((a, b) => a.dueAt - b.dueAt);
  }

  #schedule(timer) {
    this.#timers.add(timer);
    if (this.#running) {
      timer.real = setTimeout(() => this.#fire(timer), timer.dueAt - this.now()).unref();
    }
    return () => this.#cancel(timer);
  }

  #cancel(timer) {
    clearTimeout(timer.real);
    return this.#timers.delete(timer);
  }

  async #fire(timer) {
    if (!this.#cancel(timer)) return;
    if (timer.period) this.#schedule(Object.assign(timer, { dueAt: this.now() + timer.period }));
    await timer.task();
  }
}
