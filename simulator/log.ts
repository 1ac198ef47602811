const LOG_LENGTH = 1000;

/** Appends to a list that keeps only its newest entries. */
export function log<Entry>(entries: Entry[], entry: Entry): void {
  if (entries.push(entry) > LOG_LENGTH) entries.shift();
}
