import { COMMAND_TIMEOUT_MS, type CommandType, type GuardedState } from "../commands";
import { nextInSequence } from "../protocol";
import { isOnline, type EngineState, type PowerState } from "../vehicles";
import { fixIn, NOWHERE, pinOf, withFix, type Fix, type Whereabouts } from "./position";
import type { Report, VehicleEvent } from "./report";

/** All that the server believes about a unit. It is stored as JSON. */
export interface Snapshot extends GuardedState {
  revision: number;
  batteryPct: number | null;
  /** The last report said 0% out of nowhere. */
  batteryDoubted: boolean;
  rangeKm: number | null;
  powerState: PowerState | null;
  antiTheft: boolean;
  whereabouts: Whereabouts;
  /** When a command last set the lock or the engine; an earlier report cannot undo that. */
  lockSetAt: number;
  engineSetAt: number;
  /** The last `ignition_on` that was sent. It names the rider even when its ack is lost. */
  starter: { userId: string; at: number } | null;
  /** Who started the engine by command. Null means the owner. */
  riderId: string | null;
}

/** A report after the rules, as rides, alerts and trips take it. Null is unknown or not believed. */
export interface Reading {
  at: number;
  /** Older than the newest report: it left the state alone, and nothing in it was cross-checked. */
  late: boolean;
  fix: Fix | null;
  batteryPct: number | null;
  speedKmh: number | null;
  engineState: EngineState | null;
  event: VehicleEvent | null;
  /** The unit's snapshot once this report was applied. */
  after: Snapshot;
}

export const BLANK_SNAPSHOT: Snapshot = {
  revision: 0,
  reportedAt: null,
  batteryPct: null,
  batteryDoubted: false,
  rangeKm: null,
  powerState: null,
  engineState: null,
  locked: null,
  antiTheft: false,
  speedKmh: null,
  speedAt: null,
  whereabouts: NOWHERE,
  lockSetAt: 0,
  engineSetAt: 0,
  starter: null,
  riderId: null,
};

/** Battery controllers read 0 while they restart; a real battery passes through this first. */
const NEARLY_EMPTY_PCT = 5;

export const currentRider = (snapshot: Snapshot, ownerId: string): string =>
  snapshot.riderId ?? ownerId;

function riderAfter(before: Snapshot, after: Snapshot, at: number): string | null {
  if (after.engineState !== "running") return after.powerState === "on" ? before.riderId : null;
  // After a silence that no backlog fills, the engine may have been started again by anyone.
  const lastHeardAt = Math.max(before.reportedAt ?? 0, before.engineSetAt);
  if (before.engineState === "running" && isOnline(lastHeardAt, at)) return before.riderId;
  const { starter } = before;
  return starter && Math.abs(at - starter.at) <= COMMAND_TIMEOUT_MS ? starter.userId : null;
}

/** Applies a report that was made at `at`. The new snapshot is the reading's `after`. */
export function applyReport(before: Snapshot, report: Report, at: number): Reading {
  const { batteryPct, speedKmh, engineState, event } = report;
  const fix = fixIn(report, at);
  if (before.reportedAt !== null && at < before.reportedAt) {
    return { at, late: true, fix, batteryPct, speedKmh, engineState, event, after: before };
  }

  const batteryDoubted =
    batteryPct === 0 && !before.batteryDoubted && (before.batteryPct ?? 0) > NEARLY_EMPTY_PCT;
  const believedPct = batteryDoubted ? null : batteryPct;
  const after: Snapshot = {
    ...before,
    revision: nextInSequence(before.revision, at),
    reportedAt: at,
    batteryPct: believedPct ?? before.batteryPct,
    batteryDoubted,
    rangeKm: batteryDoubted ? before.rangeKm : report.rangeKm,
    whereabouts: fix ? withFix(before.whereabouts, fix) : before.whereabouts,
  };
  if (speedKmh !== null) Object.assign(after, { speedKmh, speedAt: at });
  if (at >= before.lockSetAt) after.locked = report.locked ?? before.locked;
  if (at >= before.engineSetAt || engineState === before.engineState) {
    after.engineState = engineState ?? before.engineState;
    after.powerState = report.powerState ?? before.powerState;
  }
  after.riderId = riderAfter(before, after, at);
  if (after.engineState === "running") after.starter = null;

  return {
    at,
    late: false,
    fix: after.whereabouts.doubted ? null : fix,
    batteryPct: believedPct,
    speedKmh,
    engineState: engineState ?? after.engineState,
    event,
    after,
  };
}

function effectOf(type: CommandType, before: Snapshot, at: number): Partial<Snapshot> {
  switch (type) {
    case "unlock":
    case "lock":
      return { locked: type === "lock", lockSetAt: at };
    case "antitheft_on":
    case "antitheft_off":
      return { antiTheft: type === "antitheft_on" };
    case "ignition_on":
      return { engineState: "running", powerState: "on", engineSetAt: at, starter: null };
    case "ignition_off": {
      const powerState = before.powerState === "on" ? "standby" : before.powerState;
      return { engineState: "stopped", powerState, engineSetAt: at };
    }
  }
}

/** Applies a command that the unit confirmed at `at`. */
export function applyCommand(before: Snapshot, type: CommandType, at: number): Snapshot {
  const revision = nextInSequence(before.revision, at);
  const after = { ...before, ...effectOf(type, before, at), revision };
  return { ...after, riderId: riderAfter(before, after, at) };
}

/** What a new owner starts from: the newest report, and nothing from before it. */
export function handedOver(before: Snapshot): Snapshot {
  const recent = before.whereabouts.recent.filter((fix) => fix.at === before.reportedAt);
  const whereabouts = { recent, doubted: null };
  return { ...before, whereabouts, antiTheft: false, starter: null, riderId: null };
}

export const livePin = (snapshot: Snapshot): Fix | null => pinOf(snapshot.whereabouts);
