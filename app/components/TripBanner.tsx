import type { ReactNode } from "react";

export function TripBanner(): ReactNode {
  return null;
}
