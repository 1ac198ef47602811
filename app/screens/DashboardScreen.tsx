import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function DashboardScreen({ route }: ScreenProps<"Dashboard">): ReactNode {
  return <Screen title={route.name} />;
}
