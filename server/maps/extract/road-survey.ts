import type { MapInfo } from "@svr/domain/places";
import type { Point } from "@svr/domain/geo";
import { ImportError } from "../import-error";
import type { Located } from "./locate";
import { isPlainRoad, isRoad } from "./tags";

const SQUARES_PER_DEGREE = 100;

interface Square {
  roads: number;
  /** The best place to start from: on a plain road, and near the square's middle. */
  start: Point;
  flaw: number;
}

/** Finds how far the roads reach, and where they are densest. */
export class RoadSurvey {
  #squares = new Map<string, Square>();
  #southWest = { lat: 90, lng: 180 };
  #northEast = { lat: -90, lng: -180 };

  add({ tags, line, point }: Located): void {
    if (!line || !tags.highway) return;
    for (const corner of line) {
      for (const axis of ["lat", "lng"] as const) {
        this.#southWest[axis] = Math.min(this.#southWest[axis], corner[axis]);
        this.#northEast[axis] = Math.max(this.#northEast[axis], corner[axis]);
      }
    }
    if (!isRoad(tags)) return;
    const [y, x] = [point.lat * SQUARES_PER_DEGREE, point.lng * SQUARES_PER_DEGREE];
    const [row, column] = [Math.round(y), Math.round(x)];
    const flaw = Math.hypot(y - row, x - column) + (isPlainRoad(tags) ? 0 : 1);
    const square = this.#squares.get(`${row} ${column}`) ?? { roads: 0, start: point, flaw };
    square.roads++;
    if (flaw < square.flaw) Object.assign(square, { start: point, flaw });
    this.#squares.set(`${row} ${column}`, square);
  }

  result(): Pick<MapInfo, "centre" | "bounds"> {
    const [densest] = [...this.#squares.values()].sort((a, b) => b.roads - a.roads);
    if (!densest) throw new ImportError("The extract has no roads that a scooter could use.");
    return {
      centre: densest.start,
      bounds: { southWest: this.#southWest, northEast: this.#northEast },
    };
  }
}
