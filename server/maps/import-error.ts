/** A failed import whose message tells the operator what to change. */
export class ImportError extends Error {}
