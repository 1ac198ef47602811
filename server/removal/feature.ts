import type { Feature } from "../feature";

export const removalFeature = (): Feature => ({});
