import type { ReactNode } from "react";

export function AlertWatcher(): ReactNode {
  return null;
}
