import type { Point } from "@svr/domain/geo";

const UNITS_PER_DEGREE = 1e7;
const PAGE_SIZE = 2 ** 16;

/** Positions by rising id, in 16 bytes each. A Map would stop at 16 million nodes. */
export class Positions {
  #pages: { ids: Float64Array; degrees: Int32Array }[] = [];
  #count = 0;

  add(id: number, lat: number, lng: number): void {
    const slot = this.#count++ % PAGE_SIZE;
    if (slot === 0) {
      const ids = new Float64Array(PAGE_SIZE).fill(Infinity);
      this.#pages.push({ ids, degrees: new Int32Array(2 * PAGE_SIZE) });
    }
    const { ids, degrees } = this.#pages.at(-1)!;
    ids[slot] = id;
    degrees[2 * slot] = Math.round(lat * UNITS_PER_DEGREE);
    degrees[2 * slot + 1] = Math.round(lng * UNITS_PER_DEGREE);
  }

  get(id: number): Point | undefined {
    for (let low = 0, high = this.#count; low < high;) {
      const middle = Math.floor((low + high) / 2);
      const { ids, degrees } = this.#pages[Math.floor(middle / PAGE_SIZE)]!;
      const slot = middle % PAGE_SIZE;
      if (ids[slot]! < id) low = middle + 1;
      else if (ids[slot]! > id) high = middle;
      else {
        const [lat, lng] = [degrees[2 * slot]!, degrees[2 * slot + 1]!];
        return { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE };
      }
    }
    return undefined;
  }
}
