import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function AuditLogScreen({ route }: ScreenProps<"AuditLog">): ReactNode {
  return <Screen title={route.name} />;
}
