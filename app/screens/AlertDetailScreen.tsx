import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function AlertDetailScreen({ route }: ScreenProps<"AlertDetail">): ReactNode {
  return <Screen title={route.name} />;
}
