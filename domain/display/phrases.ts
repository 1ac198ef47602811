import type { DistanceUnit, Language } from "../accounts";
import type { Frame, Manoeuvre } from "../guidance/frame";
import { METRES_PER_MILE } from "../units";
import { ENGLISH } from "./english";
import { GERMAN } from "./german";
import type { LengthUnit, ShownState, Wording } from "./wording";

const WORDINGS: Record<Language, Wording> = { en: ENGLISH, de: GERMAN };
const METRES_PER_FOOT = 0.3048;

/** The rider's language and unit. A frame is one. */
export type Locale = Pick<Frame, "language" | "unit">;
type Sayable = Pick<Manoeuvre, "kind" | "street" | "exit">;

export interface RoundedLength {
  value: number;
  unit: LengthUnit;
}

const toStep = (value: number, step: number): number => Math.round(value / step) * step;

/** As coarse as a rider can read at a glance. A shorter way never rounds to a longer one. */
export function roundLength(metres: number, unit: DistanceUnit): RoundedLength {
  const isMetric = unit === "km";
  const small = Math.max(0, metres) / (isMetric ? 1 : METRES_PER_FOOT);
  const near = toStep(small, small < (isMetric ? 300 : 100) ? 10 : 50);
  if (near < 1000) return { value: near, unit: isMetric ? "m" : "ft" };
  const far = metres / (isMetric ? 1000 : METRES_PER_MILE);
  return { value: far < 10 ? Math.round(far * 10) / 10 : Math.round(far), unit };
}

const amountOf = (value: number, language: Language): string =>
  String(value).replace(".", WORDINGS[language].decimalMark);

/** A distance for the display, such as "250 m" or "1,2 km". */
export function distanceText(metres: number, { language, unit }: Locale): string {
  const length = roundLength(metres, unit);
  return `${amountOf(length.value, language)} ${length.unit}`;
}

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function wordsFor({ kind, exit }: Sayable, wording: Wording): { short: string; clause: string } {
  const hasExit = kind === "roundabout" && exit !== undefined;
  return hasExit ? wording.roundaboutExit(exit, wording.ordinals[exit - 1]) : wording.kinds[kind];
}

/** The few words that go with the arrow, such as "Turn left". */
export const manoeuvreText = (manoeuvre: Sayable, language: Language): string =>
  wordsFor(manoeuvre, WORDINGS[language]).short;

/** "Then", for the label of a close second turn. */
export const thenText = (language: Language): string => capitalised(WORDINGS[language].then);

export const stateText = (state: ShownState, language: Language): string =>
  WORDINGS[language].states[state].short;

export const spokenState = (state: ShownState, language: Language): string =>
  WORDINGS[language].states[state].spoken;

/** The straight line to the route or the destination, such as "80 m north-east". */
export function beelineText(beeline: NonNullable<Frame["beeline"]>, locale: Locale): string {
  const { compass } = WORDINGS[locale.language];
  const direction = compass.at(Math.round(beeline.bearingDeg / 45) % compass.length);
  return `${distanceText(beeline.metres, locale)} ${direction}`;
}

/**
 * The sentence to speak, such as "In 200 metres, turn left onto Im Riet, then turn right."
 * Leave `metres` out for the prompt at the turn itself.
 */
export function spokenManoeuvre(
  manoeuvre: Sayable,
  { language, unit }: Locale,
  { metres = 0, then }: { metres?: number; then?: Sayable | null } = {},
): string {
  const wording = WORDINGS[language];
  const { onto } = wording.kinds[manoeuvre.kind];
  const street = onto && manoeuvre.street ? ` ${onto} ${manoeuvre.street}` : "";
  const clause = wordsFor(manoeuvre, wording).clause + street;

  const length = roundLength(metres, unit);
  const distance = wording.spokenLength(amountOf(length.value, language), length.unit);
  const first = length.value > 0 ? wording.ahead(distance, clause) : wording.now(clause);
  const second = then ? `, ${wording.then} ${wordsFor(then, wording).clause}` : "";
  return `${capitalised(first)}${second}.`;
}
