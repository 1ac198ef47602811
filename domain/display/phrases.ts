import type { Language } from "../accounts";
import type { Frame, Manoeuvre } from "../guidance/frame";
import { roundDistance, type RoundedDistance } from "../guidance/rounding";
import { ENGLISH } from "./english";
import { GERMAN } from "./german";
import type { ShownState, Wording } from "./wording";

const WORDINGS: Record<Language, Wording> = { en: ENGLISH, de: GERMAN };

/** The rider's language and unit. A frame is one. */
export type Locale = Pick<Frame, "language" | "unit">;
type Sayable = Pick<Manoeuvre, "kind" | "street" | "exit">;

const amountOf = (value: number, language: Language): string =>
  String(value).replace(".", WORDINGS[language].decimalMark);

/** A distance that the countdown has rounded, such as "250 m" or "1,2 km". */
export const roundedText = ({ value, unit }: RoundedDistance, language: Language): string =>
  `${amountOf(value, language)} ${unit}`;

export const distanceText = (metres: number, { language, unit }: Locale): string =>
  roundedText(roundDistance(metres, unit), language);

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

  const length = roundDistance(metres, unit);
  const distance = wording.spokenLength(amountOf(length.value, language), length.unit);
  const first = length.value > 0 ? wording.ahead(distance, clause) : wording.now(clause);
  const second = then ? `, ${wording.then} ${wordsFor(then, wording).clause}` : "";
  return `${capitalised(first)}${second}.`;
}
