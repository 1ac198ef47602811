import { batteryAfter, isWithinReach } from "@svr/domain/reach";
import { SECOND } from "@svr/domain/time";
import type { TravelMode, TripRoute } from "@svr/domain/trips";
import type { VehicleState } from "@svr/domain/vehicles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServerNow } from "api/serverTime";
import { Text } from "components/Text";
import { useFormat } from "utils/format";
import { GAP } from "utils/theme";
import { inWholeMinutes } from "./Remaining";

interface FigureProps {
  caption: string;
  value: string;
  note?: string;
  tone?: "ink" | "warning";
  testID: string;
}

function Figure({ caption, value, note, tone, testID }: FigureProps): ReactNode {
  return (
    <View accessible style={styles.figure} testID={testID}>
      <Text kind="overline" tone="muted" centred>
        {caption}
      </Text>
      <Text kind="title" tone={tone} centred style={styles.value}>
        {value}
      </Text>
      <Text kind="caption" tone="muted" centred>
        {note}
      </Text>
    </View>
  );
}

interface Props {
  route: TripRoute;
  mode: TravelMode;
  /** The ridden vehicle's. */
  state: VehicleState | undefined;
}

export function RouteFigures({ route: { distanceM, durationS }, mode, state }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow(10 * SECOND);
  const batteryPct = state ? batteryAfter(distanceM, state) : null;
  return (
    <View style={styles.figures}>
      <Figure
        caption={t("navigation.figures.distance")}
        value={format.distance(distanceM)}
        note={t(`navigation.figures.${mode}`)}
        testID="route-distance"
      />
      <Figure
        caption={t("navigation.figures.arrival")}
        value={format.time(now + durationS * SECOND)}
        note={t("navigation.figures.after", { time: format.duration(inWholeMinutes(durationS)) })}
        testID="route-arrival"
      />
      {state && batteryPct !== null && (
        <Figure
          caption={t("navigation.figures.battery")}
          value={format.percent(batteryPct)}
          note={t(`navigation.figures.${state.rangeEstimated ? "estimated" : "onArrival"}`)}
          tone={isWithinReach(distanceM, state.rangeKm ?? 0) ? "ink" : "warning"}
          testID="route-battery"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: GAP, paddingVertical: 4 },
  figure: { flexGrow: 1, minWidth: 80 },
  value: { fontSize: 22, lineHeight: 30 },
});
