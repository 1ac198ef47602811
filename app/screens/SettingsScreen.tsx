import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function SettingsScreen({ route }: ScreenProps<"Settings">): ReactNode {
  return <Screen title={route.name} />;
}
