import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function ForgotPasswordScreen({ route }: ScreenProps<"ForgotPassword">): ReactNode {
  return <Screen title={route.name} />;
}
