import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function KeysScreen({ route }: ScreenProps<"Keys">): ReactNode {
  return <Screen title={route.name} />;
}
