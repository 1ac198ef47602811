import MopedIcon from "@material-symbols/svg-400/rounded/electric_moped.svg";
import { useNavigation } from "@react-navigation/native";
import type { Vehicle } from "@svr/domain/vehicles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormerVehicles } from "api/settings";
import { choose } from "components/confirm";
import { Row } from "components/Row";
import { useFormat } from "utils/format";
import { Section } from "./Section";

export function FormerVehicles(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const vehicles = useFormerVehicles().data;
  if (!vehicles?.length) return null;

  async function open({ id, nickname }: Vehicle): Promise<void> {
    const screen = await choose<"AuditLog" | "Rides">({ title: nickname }, [
      { label: t("audit.title"), value: "AuditLog" },
      { label: t("settings.former.rides"), value: "Rides" },
    ]);
    if (screen) navigation.navigate(screen, { vehicleId: id });
  }

  return (
    <Section title={t("settings.former.title")}>
      {vehicles.map((vehicle) => (
        <Row
          key={vehicle.id}
          glyph={MopedIcon}
          tone="muted"
          title={vehicle.nickname}
          detail={
            vehicle.unpairedAt &&
            t("settings.former.since", { day: format.day(vehicle.unpairedAt) })
          }
          onPress={() => void open(vehicle)}
          testID="former-vehicle"
        />
      ))}
    </Section>
  );
}
