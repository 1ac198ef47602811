import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function AlertsScreen({ route }: ScreenProps<"Alerts">): ReactNode {
  return <Screen title={route.name} />;
}
