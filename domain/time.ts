import { z } from "zod";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Cancel = () => void;

/** The only source of time for the server and the simulator. Times are epoch milliseconds. */
export interface Clock {
  now(): number;
  after(ms: number, task: () => unknown): Cancel;
  every(ms: number, task: () => unknown): Cancel;
}

/** Every HTTP answer carries the server's clock in this header, in epoch milliseconds. */
export const SERVER_TIME_HEADER = "server-time";

export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

/** A time as we write it. */
export const isoTimeSchema = z.iso.datetime();

const SPELLED_TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d)(?::?(\d\d))?)$/i;
const strictTime = z.iso.datetime({ offset: true });
// As seconds this is the year 5138 and as milliseconds 1973, so the two cannot be confused.
const FIRST_EPOCH_MS = 1e11;
const LAST_EPOCH_MS = Date.UTC(9999, 0);

function parseTime(value: string | number): number {
  if (typeof value === "number" || /^\d+(\.\d+)?$/.test(value)) {
    const epoch = Number(value);
    return Math.round(epoch < FIRST_EPOCH_MS ? epoch * SECOND : epoch);
  }
  const parts = SPELLED_TIME.exec(value);
  if (!parts) return NaN;
  const [, year, month, day, hour, minute, second = "00", fraction = "0", zone, zoneMinute] = parts;
  const offset = zone ? `${zone}:${zoneMinute ?? "00"}` : "Z";
  const time = `${year}-${month}-${day}T${hour}:${minute}:${second}.${fraction}${offset}`;
  return strictTime.safeParse(time).success ? Date.parse(time) : NaN;
}

const TIME_RULE = "must be ISO 8601 with an offset, or epoch seconds or milliseconds";

/** A time as others write it, read as epoch milliseconds. One with no offset is ambiguous. */
export const anyTimeSchema = z
  .union([z.string().trim(), z.number()], TIME_RULE)
  .transform(parseTime)
  .refine((time) => time >= 0 && time < LAST_EPOCH_MS, TIME_RULE);
