import { distanceM, type Point } from "../geo";
import { HOUR, SECOND } from "../time";
import { GOOD_ACCURACY_M } from "../vehicles";
import type { Report } from "./report";

export interface Fix extends Point {
  at: number;
  accuracyM: number | null;
}

export interface Whereabouts {
  /** Fixes that may yet be the pin: oldest and best first, the newest last. */
  recent: Fix[];
  /** A jump that waits for the next report to agree. */
  doubted: Fix | null;
}

const JUMP_M = 50;
const IMPOSSIBLE_KMH = 200;
const BETTER_FIX_LIFE_MS = 30 * SECOND;
const MAX_RECENT = 8;

export const NOWHERE: Whereabouts = { recent: [], doubted: null };

/** Receivers with no fix send 0/0. */
export function fixIn({ lat, lng, accuracyM }: Report, at: number): Fix | null {
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return null;
  return { at, lat, lng, accuracyM };
}

export function isJump(from: Point & { at: number }, to: Point & { at: number }): boolean {
  const metres = distanceM(from, to);
  return metres > JUMP_M && metres / 1000 > (IMPOSSIBLE_KMH * Math.abs(to.at - from.at)) / HOUR;
}

const errorOf = (fix: Fix): number => fix.accuracyM ?? Infinity;

/** Takes in the newest fix. It is believed when `doubted` comes back null. */
export function withFix({ recent, doubted }: Whereabouts, fix: Fix): Whereabouts {
  const last = recent.at(-1);
  if (last && isJump(last, fix)) {
    const agrees = doubted !== null && !isJump(doubted, fix);
    return agrees ? { recent: [fix], doubted: null } : { recent, doubted: fix };
  }
  const outranks = (earlier: Fix): boolean =>
    errorOf(fix) > GOOD_ACCURACY_M &&
    errorOf(earlier) < errorOf(fix) &&
    fix.at - earlier.at < BETTER_FIX_LIFE_MS;
  return { recent: [...recent.filter(outranks).slice(0, MAX_RECENT), fix], doubted: null };
}

/** The live pin: the newest fix, unless it is poor and a better one is under 30 s old. */
export const pinOf = ({ recent }: Whereabouts): Fix | null => recent[0] ?? null;
