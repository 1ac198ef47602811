import MapIcon from "@material-symbols/svg-400/rounded/map.svg";
import type { Point } from "@svr/domain/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PillButton } from "components/PillButton";
import { toast } from "components/toast";
import { openInMapsApp } from "utils/mapsApp";

export function MapsAppButton({ to, look }: { to: Point; look?: "outlined" }): ReactNode {
  const { t } = useTranslation();
  return (
    <PillButton
      look={look}
      glyph={MapIcon}
      label={t("navigation.mapsApp.open")}
      onPress={() => openInMapsApp(to).catch(() => toast.warn(t("navigation.mapsApp.missing")))}
      testID="open-maps-app"
    />
  );
}
