import { movedBy, offsetFrom, type Point } from "@svr/domain/geo";
import { ImportError } from "../import-error";
import type { Element, Tags } from "./elements";
import { Positions } from "./positions";

/** A tagged element with its place on the earth. Only a way has a `line`. */
export interface Located {
  id: string;
  tags: Tags;
  point: Point;
  line?: Point[];
}

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

function middleOf(points: Point[]): Point {
  const origin = points[0]!;
  const middle = { east: 0, north: 0 };
  for (const point of points) {
    const { east, north } = offsetFrom(origin, point);
    middle.east += east / points.length;
    middle.north += north / points.length;
  }
  return movedBy(origin, middle);
}

/** An open way is represented by a point on it, and an outline by its middle. */
function pointOfWay(line: Point[], isOutline: boolean): Point {
  if (isOutline) return middleOf(line.slice(1));
  return line.length === 2 ? middleOf(line) : line[Math.floor(line.length / 2)]!;
}

/** Gives a function to call with each element in turn. It remembers what later ones refer to. */
export function createLocator(): (element: Element) => Located | null {
  const [nodes, ways] = [new Positions(), new Positions()];
  let last: Element | undefined;

  function checkOrder(element: Element): void {
    const step = last && (TYPE_ORDER[element.type] - TYPE_ORDER[last.type] || element.id - last.id);
    if (!(element.id > 0) || (step ?? 0) < 0) {
      throw new ImportError(
        `The extract is not sorted by rising, positive ids (at ${element.type} ${element.id}). ` +
          "Put it through `osmium sort`, and a file from an editor through `osmium renumber` too.",
      );
    }
    last = element;
  }

  function shapeOf(element: Element): Pick<Located, "point" | "line"> | null {
    if (element.type === "node") {
      if (!(Math.abs(element.lat) <= 90 && Math.abs(element.lon) <= 180)) {
        throw new ImportError(`Node ${element.id} has no valid position.`);
      }
      nodes.add(element.id, element.lat, element.lon);
      return element.tags ? { point: { lat: element.lat, lng: element.lon } } : null;
    }
    if (element.type === "way") {
      // A way that crosses the extract's edge can lack nodes.
      const line = element.refs.map((ref) => nodes.get(ref)).filter((point) => !!point);
      if (line.length < 2) return null;
      const isOutline = element.refs[0] === element.refs.at(-1) && !element.tags?.highway;
      const point = pointOfWay(line, isOutline);
      ways.add(element.id, point.lat, point.lng);
      return { point, line };
    }
    if (element.tags?.type !== "multipolygon") return null;
    const parts = element.members.flatMap(
      ({ type, ref, role }) => (type === "way" && role !== "inner" && ways.get(ref)) || [],
    );
    return parts.length > 0 ? { point: middleOf(parts) } : null;
  }

  return (element) => {
    checkOrder(element);
    const [shape, { tags }] = [shapeOf(element), element];
    return shape && tags ? { id: `${element.type}/${element.id}`, tags, ...shape } : null;
  };
}
