import type { ReactNode } from "react";

export function PassWatcher(): ReactNode {
  return null;
}
