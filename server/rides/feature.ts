import type { Feature } from "../feature";

export const ridesFeature = (): Feature => ({});
