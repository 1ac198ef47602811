export interface RideRow {
  id: string;
  vehicleId: string;
  riderId: string;
  name: string | null;
  /** Nobody sees the last two. They are kept only while a late report could still belong to them. */
  status: "recording" | "completed" | "too_short" | "deleted";
  startedAt: number;
  lastAt: number;
  /** When the sweep ends the ride, or drops one that nobody sees. */
  dueAt: number | null;
  distanceM: number;
  usedPct: number;
  /** How many rows it has in `ridePoints`. */
  parts: number;
  /** JSON: the rest of its Trace. */
  progress: string;
  /** JSON: its newest samples, until they fill a part. */
  tail: string;
}

export interface RideTables {
  rides: RideRow;
  /** A ride's samples, in parts of equal length, so that most reports write only the ride's row. */
  ridePoints: { rideId: string; part: number; samples: string };
  /** Reports that came out of order, until the sweep works them into their rides. */
  lateSamples: { id: string; vehicleId: string; at: number; sample: string };
}
