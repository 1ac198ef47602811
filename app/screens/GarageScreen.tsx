import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function GarageScreen({ route }: ScreenProps<"Garage">): ReactNode {
  return <Screen title={route.name} />;
}
