import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function RidesScreen({ route }: ScreenProps<"Rides">): ReactNode {
  return <Screen title={route.name} />;
}
