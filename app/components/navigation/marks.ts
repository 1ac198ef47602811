import ChargerIcon from "@material-symbols/svg-400/rounded/ev_station-fill.svg";
import FlagIcon from "@material-symbols/svg-400/rounded/flag-fill.svg";
import type { Charger } from "@svr/domain/places";
import type { Destination } from "@svr/domain/trips";
import i18next from "i18next";
import type { MapMarker } from "components/map/types";

export const destinationName = ({ name }: Destination): string =>
  name || i18next.t("navigation.droppedPin");

export const chargerName = ({ name }: Charger): string => name || i18next.t("navigation.charger");

export const destinationMark = (to: Destination): MapMarker => ({
  id: "destination",
  point: to,
  label: destinationName(to),
  glyph: FlagIcon,
  tone: "danger",
});

export const chargerMark = (charger: Charger, onPress: () => void): MapMarker => ({
  id: charger.id,
  point: charger,
  label: chargerName(charger),
  glyph: ChargerIcon,
  tone: "info",
  onPress,
});
