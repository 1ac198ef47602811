import type { Charger, Place } from "@svr/domain/places";
import type { Tags } from "./elements";
import type { Located } from "./locate";

const setOf = (words: string): Set<string | undefined> => new Set(words.split(" "));

const TOWN_ROADS = setOf("primary secondary tertiary unclassified residential");
const OTHER_ROADS = setOf(
  "trunk trunk_link primary_link secondary_link tertiary_link living_street service road",
);
const NOT_STREETS = setOf("proposed construction abandoned platform bus_stop services rest_area");
const NOT_PUBLIC = setOf("no private customers permit employees residents delivery");
const TOWNS = setOf("city town village hamlet suburb quarter neighbourhood");
const PLACE_KEYS = (
  "amenity shop tourism leisure office craft healthcare historic building place landuse " +
  "natural man_made aeroway public_transport sport club emergency"
).split(" ");
const OTHER_NAME = /^((alt|int|loc|official|old|short)_name|brand|name:[a-z]{2,3}(-\w+)?)$/;

export const isRoad = ({ highway }: Tags): boolean =>
  TOWN_ROADS.has(highway) || OTHER_ROADS.has(highway);

/** A road in the open that a scooter may set off on in either direction. */
export const isPlainRoad = (tags: Tags): boolean =>
  TOWN_ROADS.has(tags.highway) &&
  tags.oneway !== "yes" &&
  !(tags.access ?? tags.vehicle ?? tags.motor_vehicle ?? tags.moped ?? tags.motorroad) &&
  !(tags.tunnel ?? tags.junction ?? tags.area);

export const streetName = ({ tags, line }: Located): string | undefined =>
  line && tags.highway && !NOT_STREETS.has(tags.highway) ? (tags.name ?? tags.ref) : undefined;

export function toCharger({ id, tags, point }: Located): Charger | null {
  if (tags.amenity !== "charging_station" || NOT_PUBLIC.has(tags.access)) return null;
  const operator = tags.operator ?? tags.network ?? tags.brand ?? null;
  const sockets = Object.entries(tags)
    .filter(([key, count]) => /^socket:[^:]+$/.test(key) && count !== "no" && count !== "0")
    .map(([key]) => key.slice("socket:".length));
  return { id, ...point, name: tags.name ?? operator ?? "", operator, sockets };
}

/** Something to search for. `names` holds every name that finds it. */
export interface Entry extends Place {
  names: string[];
}

function kindOf(located: Located): Place["kind"] | null {
  const { tags } = located;
  if (streetName(located)) return "street";
  if (tags.amenity === "charging_station") return toCharger(located) && "charger";
  if (TOWNS.has(tags.place)) return "town";
  const isStop = tags.highway === "bus_stop" || /^(station|halt)$/.test(tags.railway ?? "");
  return isStop || PLACE_KEYS.some((key) => key in tags) ? "place" : null;
}

/** A shop with an address gives two entries: one for each way to look for it. */
export function toEntries(located: Located): Entry[] {
  const { tags, point } = located;
  const entries: Entry[] = [];
  const area = tags["addr:city"] ?? null;

  const name = streetName(located) ?? tags.name;
  const kind = name && kindOf(located);
  if (name && kind) {
    const others = Object.keys(tags).filter((key) => OTHER_NAME.test(key));
    const names = [name, ...others.flatMap((key) => tags[key]!.split(";"))];
    entries.push({ ...point, kind, name, names, area });
  }

  const [street, number] = [tags["addr:street"] ?? tags["addr:place"], tags["addr:housenumber"]];
  if (street && number) {
    const address = `${street} ${number}`;
    entries.push({ ...point, kind: "address", name: address, names: [address], area });
  }
  return entries;
}
