import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function NewPassScreen({ route }: ScreenProps<"NewPass">): ReactNode {
  return <Screen title={route.name} />;
}
