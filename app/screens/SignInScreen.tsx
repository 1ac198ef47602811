import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function SignInScreen({ route }: ScreenProps<"SignIn">): ReactNode {
  return <Screen title={route.name} />;
}
