import type { Feature } from "../feature";

export const passesFeature = (): Feature => ({});
