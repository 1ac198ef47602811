import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function NavigationScreen({ route }: ScreenProps<"Navigation">): ReactNode {
  return <Screen title={route.name} />;
}
