import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function ResetPasswordScreen({ route }: ScreenProps<"ResetPassword">): ReactNode {
  return <Screen title={route.name} />;
}
