import type { ReactNode } from "react";

export function NotificationBanner(): ReactNode {
  return null;
}
