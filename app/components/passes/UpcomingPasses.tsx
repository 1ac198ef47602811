import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHeldPasses } from "api/passes";
import { Section } from "components/settings/Section";
import { PassRow } from "./PassRow";

/** Accepted passes that have not started, whose vehicles the Garage cannot list yet. */
export function UpcomingPasses(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upcoming = useHeldPasses().data?.filter(({ status }) => status === "invited");
  if (!upcoming?.length) return null;
  return (
    <Section title={t("passes.upcoming")}>
      {upcoming.map((pass) => (
        <PassRow
          key={pass.id}
          pass={pass}
          title={pass.vehicleNickname}
          onPress={() => navigation.navigate("AcceptPass", { code: pass.inviteCode })}
        />
      ))}
    </Section>
  );
}
