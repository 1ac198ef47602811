import { v7 } from "uuid";

/** IDs rise, so they order rows that were made in the same millisecond. */
export const newId = (): string => v7();
