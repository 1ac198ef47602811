import { useEffect, useEffectEvent } from "react";
import { keepChargers } from "api/places";
import { useTrip, useTripUpdates } from "api/trips";
import { useGarage } from "api/vehicles";
import { pointOf } from "utils/goal";
import { useGuide } from "utils/guidance";
import { useScreenAwake } from "utils/screenAwake";
import { usePhoneFixes } from "utils/usePhoneFixes";

/** Follows the user's trip behind the screens: its frames, the voice and the phone's fixes. */
export function TripWatcher(): null {
  useTripUpdates();
  const { data: trip } = useTrip();
  useGuide(trip?.id, trip?.frame ?? null);
  usePhoneFixes(trip);
  useScreenAwake(trip?.status === "running" && trip.frame !== null);

  const near = useGarage()
    .data?.map(({ state }) => pointOf(state))
    .find(Boolean);
  const keep = useEffectEvent(() => near && keepChargers(near));
  const isLocated = Boolean(near);
  useEffect(() => void keep(), [isLocated]);
  return null;
}
