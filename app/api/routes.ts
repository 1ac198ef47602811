import type { Point } from "@svr/domain/geo";
import type { Charger } from "@svr/domain/places";
import { isWithinReach, stopsOnTheWay } from "@svr/domain/reach";
import { MINUTE } from "@svr/domain/time";
import type { RoutePreview, TripRequest } from "@svr/domain/trips";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "./client";
import { hasCode } from "./errors";
import { useChargers } from "./places";

const CHARGERS_TRIED = 5;

const NOT_KEPT = { gcTime: 0, meta: { persist: false } };

const readRoute = (request: TripRequest, signal: AbortSignal): Promise<RoutePreview> =>
  api.post("/routes", request, { signal });

/** The route that a trip would take. It is not asked for again as the start drifts. */
export function useRoutePreview(request: TripRequest | null): UseQueryResult<RoutePreview> {
  return useQuery({
    queryKey: ["route", request && { ...request, from: null }],
    queryFn: request ? ({ signal }) => readRoute(request, signal) : skipToken,
    ...NOT_KEPT,
  });
}

export interface Shortfall {
  from: Point;
  to: Point;
  rangeKm: number;
}

export interface ChargingStop {
  charger: Charger;
  metres: number;
}

/** A straight line can hide a river, so a charger is offered only once its road is in reach. */
async function findStop(
  chargers: Charger[],
  shortfall: Shortfall,
  signal: AbortSignal,
): Promise<ChargingStop | null> {
  const { from, rangeKm } = shortfall;
  const onTheWay = stopsOnTheWay(chargers, shortfall).slice(0, CHARGERS_TRIED);
  const nearest = stopsOnTheWay(chargers, { ...shortfall, to: from }).slice(0, CHARGERS_TRIED);
  for (const charger of new Set([...onTheWay, ...nearest])) {
    const to = { lat: charger.lat, lng: charger.lng };
    const preview = await readRoute({ from, to }, signal).catch((error: unknown) => {
      if (!hasCode(error, "no_route", "outside_map")) throw error;
    });
    const metres = preview?.route?.distanceM;
    if (metres !== undefined && isWithinReach(metres, rangeKm)) return { charger, metres };
  }
  return null;
}

/** Null when no charger is within reach. */
export function useChargingStop(shortfall: Shortfall): UseQueryResult<ChargingStop | null> {
  const chargers = useChargers(shortfall.from).data;
  return useQuery({
    queryKey: ["charging-stop", shortfall.to, Math.round(shortfall.rangeKm * 2)],
    queryFn: chargers ? ({ signal }) => findStop(chargers, shortfall, signal) : skipToken,
    refetchInterval: MINUTE,
    ...NOT_KEPT,
  });
}
