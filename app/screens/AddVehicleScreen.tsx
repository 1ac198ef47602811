import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function AddVehicleScreen({ route }: ScreenProps<"AddVehicle">): ReactNode {
  return <Screen title={route.name} />;
}
