import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useHeldPasses } from "api/passes";
import { PassRow } from "./PassRow";

/** Accepted passes that have not started, whose vehicles the Garage cannot list yet. */
export function UpcomingPasses(): ReactNode {
  const navigation = useNavigation();
  const upcoming = useHeldPasses().data?.filter(({ status }) => status === "invited");
  return upcoming?.map((pass) => (
    <PassRow
      key={pass.id}
      pass={pass}
      title={pass.vehicleNickname}
      onPress={() => navigation.navigate("AcceptPass", { code: pass.inviteCode })}
    />
  ));
}
