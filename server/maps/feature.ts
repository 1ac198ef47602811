import type { Feature } from "../feature";

export const mapsFeature = (): Feature => ({});
