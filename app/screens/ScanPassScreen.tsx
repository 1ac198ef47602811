import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function ScanPassScreen({ route }: ScreenProps<"ScanPass">): ReactNode {
  return <Screen title={route.name} />;
}
