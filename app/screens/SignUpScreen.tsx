import type { ReactNode } from "react";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";

export function SignUpScreen({ route }: ScreenProps<"SignUp">): ReactNode {
  return <Screen title={route.name} />;
}
