import { SECOND, toIso } from "@svr/domain/time";
import type { Trip } from "@svr/domain/trips";
import { useEffect, useRef } from "react";
import { serverNow } from "api/serverTime";
import { sendFix } from "api/trips";
import { usePhonePosition } from "./usePhonePosition";

/** A receiver's second is not exact, and no reading should be lost to that. */
const LEAST_GAP_MS = 0.8 * SECOND;

/** Feeds a running trip with the phone's position, where the user has already allowed that. */
export function usePhoneFixes(trip: Trip | null | undefined): void {
  // Without a frame the trip is a guest's who may not see it, and takes no fixes.
  const tripId = trip?.status === "running" && trip.frame ? trip.id : null;
  const { fix, isStandIn } = usePhonePosition({ enabled: tripId !== null, precise: true });
  const sentAt = useRef(-Infinity);
  // The demo's stand-in stays put, and would hold back a vehicle that rides off.
  const usable = isStandIn && trip?.vehicleId ? null : fix;

  useEffect(() => {
    if (!tripId || !usable) return;
    const { lat, lng, accuracyM, speedKmh } = usable;
    const send = () => {
      if (performance.now() - sentAt.current < LEAST_GAP_MS) return;
      sentAt.current = performance.now();
      // A lost fix is not sent again: the next one is a second away.
      sendFix(tripId, { lat, lng, accuracyM, speedKmh, ts: toIso(serverNow()) }).catch(() => {});
    };
    send();
    // A real reading is never repeated, so that a receiver's silence shows as "Weak GPS".
    const timer = isStandIn ? setInterval(send, SECOND) : undefined;
    return () => clearInterval(timer);
  }, [tripId, usable, isStandIn]);
}
