import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function LiveMapScreen({ route }: ScreenProps<"LiveMap">): ReactNode {
  return <Screen title={route.name} />;
}
