import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function RideReplayScreen({ route }: ScreenProps<"RideReplay">): ReactNode {
  return <Screen title={route.name} />;
}
