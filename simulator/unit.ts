import { frameSchema } from "@svr/domain/guidance/frame";
import { REPORT_EVERY_MS, unitCommandSchema } from "@svr/domain/protocol";
import type { Ack, DisplayLimits, Downlink, UnitCommand, UnitError } from "@svr/domain/protocol";
import type { VehicleEvent } from "@svr/domain/telemetry/report";
import { SECOND, toIso, type Cancel, type Clock } from "@svr/domain/time";
import { Display } from "./display";
import { decide } from "./firmware";
import { Link, type LinkOptions } from "./link";
import { log } from "./log";
import { PARKED, readingsOf, withChanges, type UnitState } from "./state";

const DEFAULT_DELAY_MS = 5 * SECOND;

/** `delay` waits before it decides. `delay_ack` and `lose_ack` act at once. */
export type AnswerMode = "acknowledge" | "refuse" | "delay" | "ignore" | "delay_ack" | "lose_ack";

export interface UnitOptions extends LinkOptions {
  clock: Clock;
  state?: Partial<UnitState>;
  /** How far the unit's own clock is ahead of `clock`. */
  clockOffsetMs?: number;
  display?: DisplayLimits;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A stand-in for a vehicle's telematics unit, on the real protocol. */
export class Unit {
  readonly deviceId: string;
  readonly link: Link;
  readonly display: Display;
  /** The newest commands that arrived, those that it carried out, and the server's complaints. */
  readonly received: UnitCommand[] = [];
  readonly executed: UnitCommand[] = [];
  readonly errors: UnitError[] = [];

  readonly #clock: Clock;
  readonly #listeners = new Set<() => void>();
  readonly #delays = new Set<Cancel>();
  #state: UnitState;
  #lastCounter = 0;
  #answer = { mode: "acknowledge" as AnswerMode, delayMs: DEFAULT_DELAY_MS };
  #cancelReport: Cancel | undefined;

  constructor({ clock, state = {}, clockOffsetMs = 0, display, ...link }: UnitOptions) {
    this.deviceId = link.deviceId;
    this.#clock = {
      after: clock.after,
      every: clock.every,
      now: () => clock.now() + clockOffsetMs,
    };
    this.display = new Display(this.#clock, () => this.#state.speedKmh);
    this.#state = withChanges(PARKED, state);
    this.link = new Link(link, {
      hello: () => ({ clock: toIso(this.now()), display }),
      onMessage: (channel, payload) => this.#receive(channel, parseJson(payload)),
      onChange: () => {
        this.display.noteLink(this.link.isUp);
        this.#changed();
      },
    });
  }

  get state(): Readonly<UnitState> {
    return this.#state;
  }

  get answerMode(): AnswerMode {
    return this.#answer.mode;
  }

  /** The unit's own clock. */
  now(): number {
    return this.#clock.now();
  }

  /** Changes the vehicle and reports at once. */
  set(changes: Partial<UnitState>): void {
    this.sense(changes);
    this.report();
  }

  /** Changes the vehicle. The server learns of it with the next report. */
  sense(changes: Partial<UnitState>): void {
    this.#state = withChanges(this.#state, changes);
    this.display.readWheel();
    this.#changed();
  }

  /** Reports now. `overrides` go into this one report as they are; undefined leaves a field out. */
  report(overrides: Record<string, unknown> = {}): void {
    const { deviceId } = this;
    const readings = readingsOf(this.#state);
    this.link.sendReport({ deviceId, ts: toIso(this.now()), ...readings, ...overrides });

    this.#cancelReport?.();
    const interval = REPORT_EVERY_MS[this.#state.powerState === "on" ? "on" : "off"];
    this.#cancelReport = this.#clock.after(interval, () => {
      this.report();
      // A clock that is driven by hand waits for this, so that reports arrive in their own time.
      return this.#until(() => !this.link.isUp || this.link.unsentReports === 0);
    });
  }

  raise(event: VehicleEvent): void {
    this.report({ event });
  }

  powerOff(): void {
    this.set({ powerState: "off", engineState: "stopped", speedKmh: 0 });
  }

  /** Sets how it treats commands from now on. */
  answer(mode: AnswerMode, { delayMs = DEFAULT_DELAY_MS }: { delayMs?: number } = {}): void {
    this.#answer = { mode, delayMs };
    this.#changed();
  }

  cutLink(): void {
    this.link.cut();
  }

  restoreLink(): void {
    this.link.open();
    this.#changed();
  }

  /** Resolves once it is connected and subscribed, and the server has stored every report. */
  settled(): Promise<void> {
    return this.#until(() => this.link.isUp && this.link.unsentReports === 0);
  }

  onChange(listener: () => void): Cancel {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  close(): void {
    this.#cancelReport?.();
    for (const cancel of this.#delays) cancel();
    this.display.close();
    this.link.cut();
  }

  #changed(): void {
    for (const listener of this.#listeners) listener();
  }

  #until(isMet: () => boolean): Promise<void> {
    return new Promise((resolve) => {
      if (isMet()) return resolve();
      const stop = this.onChange(() => {
        if (!isMet()) return;
        stop();
        resolve();
      });
    });
  }

  #later(ms: number, task: () => void): void {
    const cancel = this.#clock.after(ms, () => {
      this.#delays.delete(cancel);
      task();
    });
    this.#delays.add(cancel);
  }

  #receive(channel: Downlink, message: unknown): void {
    if (channel === "errors") log(this.errors, message as UnitError);
    if (channel === "commands") {
      const command = unitCommandSchema.safeParse(message).data;
      if (command) this.#take(command);
    }
    if (channel === "display") {
      const frame = frameSchema.safeParse(message).data;
      if (frame && this.display.take(frame)) {
        this.link.send("display-acks", { tripId: frame.tripId, seq: frame.seq });
      }
    }
    this.#changed();
  }

  #take(command: UnitCommand): void {
    log(this.received, command);
    const { mode, delayMs } = this.#answer;
    const acknowledge = (ack: Ack): void => this.link.send("acks", ack);
    switch (mode) {
      case "acknowledge":
        return this.#obey(command, acknowledge);
      case "refuse":
        this.#lastCounter = Math.max(this.#lastCounter, command.counter);
        return acknowledge({ commandId: command.commandId, ok: false, reason: "actuator fault" });
      case "delay":
        return this.#later(delayMs, () => this.#obey(command, acknowledge));
      case "delay_ack":
        return this.#obey(command, (ack) => this.#later(delayMs, () => acknowledge(ack)));
      case "lose_ack":
        return this.#obey(command, () => {});
      case "ignore":
        return;
    }
  }

  #obey(command: UnitCommand, acknowledge: (ack: Ack) => void): void {
    const { commandId } = command;
    const firmware = {
      deviceId: this.deviceId,
      lastCounter: this.#lastCounter,
      state: this.#state,
    };
    const decision = decide(firmware, command, this.now());
    if (decision.verdict === "drop") return;
    this.#lastCounter = command.counter;
    if (decision.verdict === "refuse") {
      acknowledge({ commandId, ok: false, reason: decision.reason });
      // The server let this through, so its picture of the vehicle is out of date.
      return this.report();
    }
    log(this.executed, command);
    acknowledge({ commandId, ok: true });
    this.set(decision.changes);
  }
}

/** Switches a unit on: it connects, says hello and reports. */
export function startUnit(options: UnitOptions): Unit {
  const unit = new Unit(options);
  unit.link.open();
  unit.report();
  return unit;
}
