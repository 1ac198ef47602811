import { distanceM, pointSchema } from "@svr/domain/geo";
import { pageSchema } from "@svr/domain/pages";
import { chargerSchema, mapInfoSchema, MAX_QUERY_LENGTH, placeSchema } from "@svr/domain/places";
import type { MapInfo } from "@svr/domain/places";
import { z } from "zod";
import type { Feature, Services } from "../feature";
import type { Api } from "../http/api";
import { ProblemError } from "../problem";
import type { Maps } from "./maps";

const nearSchema = z
  .string()
  .regex(/^[^,]*\d[^,]*,[^,]*\d[^,]*$/, "must be LAT,LNG")
  .transform((text) => {
    const [lat, lng] = text.split(",");
    return { lat: Number(lat), lng: Number(lng) };
  })
  .pipe(pointSchema)
  .optional()
  .describe("LAT,LNG: the point to sort by distance from");

function requireMap(maps: Maps): MapInfo {
  const info = maps.info();
  if (!info) throw new ProblemError("no_map");
  return info;
}

function addRoutes(api: Api, maps: Maps): void {
  api.get(
    "/map",
    { schema: { summary: "The server's map and its credit", response: { 200: mapInfoSchema } } },
    () => requireMap(maps),
  );

  api.get(
    "/places",
    {
      schema: {
        summary: "Searches streets, addresses and named places",
        querystring: z.object({ q: z.string().max(MAX_QUERY_LENGTH), near: nearSchema }),
        response: { 200: pageSchema(placeSchema) },
      },
    },
    ({ query }) => {
      requireMap(maps);
      // Whoever searches will want a route next.
      void maps.warm();
      return { items: maps.searchPlaces(query.q, query.near), nextCursor: null };
    },
  );

  api.get(
    "/chargers",
    {
      schema: {
        summary: "Every public charging point in the map, for the phone to keep",
        querystring: z.object({ near: nearSchema }),
        response: { 200: pageSchema(chargerSchema) },
      },
    },
    ({ query: { near } }) => {
      const items = maps
        .chargers()
        .map((charger) => ({ charger, metres: near ? distanceM(near, charger) : 0 }))
        .sort((a, b) => a.metres - b.metres)
        .map(({ charger }) => charger);
      return { items, nextCursor: null };
    },
  );
}

export const mapsFeature = ({ maps }: Services): Feature => ({
  routes: (api) => addRoutes(api, maps),
});
