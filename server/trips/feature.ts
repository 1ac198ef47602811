import type { Feature } from "../feature";

export const tripsFeature = (): Feature => ({});
