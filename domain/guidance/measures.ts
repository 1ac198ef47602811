/** One km/h in metres a second. */
export const KMH = 1 / 3.6;
/** One degree in radians. */
export const DEGREE = Math.PI / 180;
