import type { MapInfo } from "@svr/domain/places";
import type { Point } from "@svr/domain/geo";
import { ImportError } from "../import-error";
import type { Located } from "./locate";
import { isPlainRoad, isRoad } from "./tags";

const SQUARES_PER_DEGREE = 100;

interface Square {
  /** Its roads, shops and amenities. */
  features: number;
  /** The best place to start from: on a plain road, and near the square's middle. */
  start?: Point;
  flaw: number;
}

/** Finds how far the roads reach, and where the town is densest. */
export class RoadSurvey {
  #squares = new Map<string, Square>();
  #southWest = { lat: 90, lng: 180 };
  #northEast = { lat: -90, lng: -180 };

  add({ tags, line, point }: Located): void {
    if (line && tags.highway) this.#extendBounds(line);
    const isRideable = line !== undefined && isRoad(tags);
    if (!isRideable && !(tags.shop ?? tags.amenity ?? tags.office)) return;

    const [y, x] = [point.lat * SQUARES_PER_DEGREE, point.lng * SQUARES_PER_DEGREE];
    const [row, column] = [Math.round(y), Math.round(x)];
    const square = this.#squares.get(`${row} ${column}`) ?? { features: 0, flaw: Infinity };
    this.#squares.set(`${row} ${column}`, square);
    square.features++;
    const flaw = Math.hypot(y - row, x - column) + (isPlainRoad(tags) ? 0 : 1);
    if (isRideable && flaw < square.flaw) Object.assign(square, { start: point, flaw });
  }

  result(): Pick<MapInfo, "centre" | "bounds"> {
    const centre = [...this.#squares.values()]
      .sort((a, b) => b.features - a.features)
      .find(({ start }) => start)?.start;
    if (!centre) throw new ImportError("The extract has no roads that a scooter could use.");
    return { centre, bounds: { southWest: this.#southWest, northEast: this.#northEast } };
  }

  #extendBounds(line: Point[]): void {
    for (const corner of line) {
      for (const axis of ["lat", "lng"] as const) {
        this.#southWest[axis] = Math.min(this.#southWest[axis], corner[axis]);
        this.#northEast[axis] = Math.max(this.#northEast[axis], corner[axis]);
      }
    }
  }
}
