import { movedBy, offsetFrom, type Offset, type Point } from "../../geo";
import { countUpTo, type Route } from "../route";

/** A place on the route, and the unit vector of the way that the route runs there. */
export interface Place extends Offset {
  aheadEast: number;
  aheadNorth: number;
}

/** The cosine of the angle between two headings. */
export const alignment = (a: Place, b: Place): number =>
  a.aheadEast * b.aheadEast + a.aheadNorth * b.aheadNorth;

/** A heading that is still unknown is a short vector: the mean of all directions. */
export const hasHeading = ({ aheadEast, aheadNorth }: Place): boolean =>
  Math.hypot(aheadEast, aheadNorth) > 0.5;

/** A spot is looked for in its own cell and those around it, so at least this far. */
const CELL_M = 50;
const cellOf = (metres: number): number => Math.floor(metres / CELL_M);
const keyOf = (column: number, row: number): number => column * 2 ** 21 + row;

/** A route's line on a flat plane. No look-up walks along it. */
export class Path {
  private readonly points: Offset[];
  private readonly pointsM: number[];
  /** Most look-ups fall on the same segment as the one before. */
  private lastSegment = 0;
  private cells: Map<number, number[]> | undefined;

  constructor(
    { line, lineM }: Pick<Route, "line" | "lineM">,
    private readonly origin: Point,
  ) {
    const isDistinct = (_: unknown, index: number): boolean => lineM[index] !== lineM[index - 1];
    this.points = line.filter(isDistinct).map((point) => this.flatten(point));
    this.pointsM = lineM.filter(isDistinct);
    const [only, second] = this.points;
    if (only && !second) {
      this.points.push({ east: only.east, north: only.north + 1 });
      this.pointsM.push(1);
    }
  }

  flatten(point: Point): Offset {
    return offsetFrom(this.origin, point);
  }

  unflatten(offset: Offset): Point {
    return movedBy(this.origin, offset);
  }

  /** Runs straight on past either end, as a rider who overshoots does. */
  placeAt(alongM: number): Place {
    const { pointsM, lastSegment } = this;
    if (alongM < pointsM[lastSegment]! || alongM >= pointsM[lastSegment + 1]!) {
      const passed = countUpTo(pointsM, alongM, Number);
      this.lastSegment = Math.max(0, Math.min(passed, pointsM.length - 1) - 1);
    }
    return this.placeOn(this.lastSegment, alongM);
  }

  /** For each segment near `spot`, how far along the route it comes closest. */
  passesNear(spot: Offset): number[] {
    this.cells ??= this.index();
    const segments = new Set<number>();
    for (const column of [-1, 0, 1]) {
      for (const row of [-1, 0, 1]) {
        const key = keyOf(cellOf(spot.east) + column, cellOf(spot.north) + row);
        this.cells.get(key)?.forEach((segment) => segments.add(segment));
      }
    }
    return [...segments].map((segment) => {
      const [startM, endM] = [this.pointsM[segment]!, this.pointsM[segment + 1]!];
      const { east, north, aheadEast, aheadNorth } = this.placeOn(segment, startM);
      const intoM = (spot.east - east) * aheadEast + (spot.north - north) * aheadNorth;
      return Math.max(startM, Math.min(endM, startM + intoM));
    });
  }

  private placeOn(segment: number, alongM: number): Place {
    const from = this.points[segment]!;
    const to = this.points[segment + 1]!;
    const lengthM = this.pointsM[segment + 1]! - this.pointsM[segment]!;
    const aheadEast = (to.east - from.east) / lengthM;
    const aheadNorth = (to.north - from.north) / lengthM;
    const intoM = alongM - this.pointsM[segment]!;
    return {
      east: from.east + aheadEast * intoM,
      north: from.north + aheadNorth * intoM,
      aheadEast,
      aheadNorth,
    };
  }

  private index(): Map<number, number[]> {
    const cells = new Map<number, number[]>();
    for (let segment = 0; segment < this.points.length - 1; segment++) {
      for (let m = this.pointsM[segment]!; m < this.pointsM[segment + 1]!; m += CELL_M / 2) {
        const { east, north } = this.placeOn(segment, m);
        const key = keyOf(cellOf(east), cellOf(north));
        const segments = cells.get(key) ?? [];
        if (segments.at(-1) !== segment) segments.push(segment);
        cells.set(key, segments);
      }
    }
    return cells;
  }
}
