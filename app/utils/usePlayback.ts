import { SECOND } from "@svr/domain/time";
import { useEffect, useState } from "react";

export const PLAYBACK_RATES = [1, 4, 16];
/** A longer gap between frames means that the app was away, and the replay waits for it. */
const LONGEST_FRAME_MS = SECOND;

export interface Playback {
  atS: number;
  isPlaying: boolean;
  rate: number;
  seek(atS: number): void;
  setRate(rate: number): void;
  /** Plays or pauses. At the end it plays from the start. */
  toggle(): void;
}

export function usePlayback(durationS: number): Playback {
  const [{ atS, isPlaying }, setState] = useState({ atS: 0, isPlaying: false });
  const [rate, setRate] = useState(1);

  useEffect(() => {
    if (!isPlaying) return;
    let shownAt: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      const passedS = (Math.min(now - (shownAt ?? now), LONGEST_FRAME_MS) / SECOND) * rate;
      shownAt = now;
      setState((last) => {
        const next = Math.min(durationS, last.atS + passedS);
        return { atS: next, isPlaying: last.isPlaying && next < durationS };
      });
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isPlaying, rate, durationS]);

  return {
    atS,
    isPlaying,
    rate,
    setRate,
    seek: (to) => setState((last) => ({ ...last, atS: Math.max(0, Math.min(durationS, to)) })),
    toggle: () => setState({ atS: atS < durationS ? atS : 0, isPlaying: !isPlaying }),
  };
}
