import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function AcceptPassScreen({ route }: ScreenProps<"AcceptPass">): ReactNode {
  return <Screen title={route.name} />;
}
