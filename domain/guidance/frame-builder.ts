// For the server only: any-ascii is large, and Hermes has no Intl.Segmenter.
import anyAscii from "any-ascii";
import type { DisplayLimits } from "../protocol";
import { toIso } from "../time";
import { FRAME_LIFE_MS, MAX_FRAME_BYTES, type Frame, type Manoeuvre } from "./frame";
import type { Guidance } from "./guidance";

export interface FrameHeader extends Pick<Frame, "tripId" | "seq" | "unit" | "language"> {
  now: number;
  /** For a unit: its clock minus the server's, and its display's limits, from its `hello`. */
  clockOffsetMs?: number;
  display?: DisplayLimits | null;
}

/** No display has room for more of a name. */
const MAX_STREET_BYTES = 96;
/** A crowded frame gives up the names and lanes of later manoeuvres before any manoeuvre. */
const ALWAYS_NAMED = 2;

const encoder = new TextEncoder();
const characters = new Intl.Segmenter();

/** No UTF-16 unit takes more than three bytes, so short text needs no count. */
const fitsIn = (text: string, bytes: number): boolean =>
  text.length * 3 <= bytes || encoder.encode(text).length <= bytes;

function fitText(name: string, display?: DisplayLimits | null): string {
  const text = display?.charset === "ascii" ? anyAscii(name) : name;
  const bytes = Math.min(MAX_STREET_BYTES, display?.maxTextBytes ?? Infinity);
  if (fitsIn(text, bytes)) return text;
  let cut = "";
  for (const { segment } of characters.segment(text)) {
    if (!fitsIn(cut + segment, bytes)) break;
    cut += segment;
  }
  return cut.trimEnd();
}

/** Gives up the least useful thing that is left. The first arrow and its distance come last. */
function shrink(manoeuvres: Manoeuvre[]): void {
  const hasDetail = ({ street, lanes }: Manoeuvre): boolean => street !== "" || lanes !== undefined;
  const index = manoeuvres.findLastIndex(hasDetail);
  const detailed = manoeuvres[index];
  if (!detailed || (index < ALWAYS_NAMED && manoeuvres.length > ALWAYS_NAMED + 1)) manoeuvres.pop();
  else if (detailed.lanes) delete detailed.lanes;
  else detailed.street = "";
}

export function buildFrame(guidance: Guidance, header: FrameHeader): Frame {
  const { tripId, seq, unit, language, now, clockOffsetMs = 0, display } = header;
  const frame: Frame = {
    tripId,
    seq,
    unit,
    language,
    ...guidance,
    fixAt: toIso(guidance.fixAt + clockOffsetMs),
    validUntil: toIso(now + FRAME_LIFE_MS + clockOffsetMs),
    manoeuvres: guidance.manoeuvres.map((each) => ({
      ...each,
      street: fitText(each.street, display),
    })),
  };
  while (frame.manoeuvres.length > 0 && !fitsIn(JSON.stringify(frame), MAX_FRAME_BYTES)) {
    shrink(frame.manoeuvres);
  }
  return frame;
}

/** Clears a display. */
export const endedFrame = (header: FrameHeader): Frame =>
  buildFrame(
    {
      state: "ended",
      fixAt: header.now,
      speedKmh: null,
      remainingM: null,
      remainingS: null,
      speedLimitKmh: null,
      manoeuvres: [],
    },
    header,
  );
