import type { Ride } from "@svr/domain/rides";
import i18next from "i18next";
import type { Format } from "utils/format";

/** From where to where: each a street, else its coordinates. */
export function placesOf({ startPlace, endPlace }: Ride, format: Format): string {
  const [from, to] = [startPlace, endPlace].map(
    (place) => place && (place.street ?? format.coordinates(place)),
  );
  if (!from) return i18next.t("rides.noPosition");
  return to ? i18next.t("rides.fromTo", { from, to }) : i18next.t("rides.from", { from });
}

export const figuresOf = ({ distanceKm, durationS }: Ride, format: Format): string =>
  `${format.km(distanceKm)} · ${format.duration(durationS)}`;
