import type { Vehicle } from "@svr/domain/vehicles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";
import { OnlineDot } from "components/OnlineDot";
import { Scooter } from "components/Scooter";
import { Text } from "components/Text";
import { useFormat } from "utils/format";
import { GAP, usePalette, type Palette } from "utils/theme";

const UNKNOWN = "–";

interface FigureProps {
  caption: string;
  value: string;
  tone?: keyof Palette;
  testID: string;
}

function Figure({ caption, value, tone, testID }: FigureProps): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text kind="overline" tone="muted">
        {caption}
      </Text>
      <Text kind="heading" tone={tone} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

/** The vehicle at a glance. */
export function Status({
  vehicle,
  isReachable,
}: {
  vehicle: Vehicle;
  isReachable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const { batteryPct, rangeKm, rangeEstimated, powerState, engineState, locked } = vehicle.state;
  const { online, reportedAt, speedKmh } = vehicle.state;
  const isLow = batteryPct !== null && batteryPct < vehicle.lowBatteryThreshold;
  const isRunning = engineState === "running";
  const battery = batteryPct === null ? UNKNOWN : format.percent(batteryPct);
  const range = rangeKm === null ? UNKNOWN : format.km(rangeKm);

  return (
    <View style={styles.status}>
      <View style={styles.hero}>
        <View accessible style={styles.charge}>
          <Text kind="overline" tone="muted">
            {t(isLow ? "dashboard.batteryLow" : "dashboard.battery")}
          </Text>
          <Text
            kind="display"
            tone={isLow ? "danger" : "ink"}
            style={styles.percent}
            testID="battery"
          >
            {battery}
          </Text>
          <Text tone="muted" testID="range">
            <Text kind="heading">{range}</Text>{" "}
            {t(rangeEstimated ? "dashboard.rangeEstimated" : "dashboard.range")}
          </Text>
        </View>
        <Scooter width={164} isAsleep={!online} isLit={online && isRunning} />
      </View>
      <View aria-hidden>
        <Bar
          progress={(batteryPct ?? 0) / 100}
          width={null}
          animated={false}
          height={16}
          borderRadius={8}
          borderWidth={0}
          color={isLow ? palette.danger : online ? palette.vivid : palette.outline}
          unfilledColor={palette.line}
        />
      </View>
      <View style={styles.figures}>
        <Figure
          caption={t("dashboard.power.caption")}
          value={powerState ? t(`dashboard.power.${powerState}`) : UNKNOWN}
          tone={powerState === "on" || powerState === "charging" ? "accent" : "ink"}
          testID="power-state"
        />
        <Figure
          caption={t("dashboard.engine.caption")}
          value={engineState ? t(`dashboard.engine.${engineState}`) : UNKNOWN}
          tone={isRunning ? "accent" : "ink"}
          testID="engine-state"
        />
        <Figure
          caption={t("dashboard.lock.caption")}
          value={
            locked === null
              ? UNKNOWN
              : t(locked ? "dashboard.lock.locked" : "dashboard.lock.unlocked")
          }
          tone={locked === false ? "warning" : "ink"}
          testID="lock-state"
        />
      </View>
      {reportedAt && (
        <View style={styles.report}>
          <OnlineDot isOnline={online && isReachable} />
          <Text kind="caption" tone="muted" style={styles.charge} testID="last-report">
            {t("dashboard.lastReport", { time: format.moment(reportedAt) })}
            {online && isRunning && speedKmh !== null && ` · ${format.speed(speedKmh)}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: GAP, paddingHorizontal: 4, paddingBottom: 4 },
  hero: { flexDirection: "row", alignItems: "center" },
  charge: { flex: 1 },
  percent: { fontSize: 48, lineHeight: 58, letterSpacing: -1 },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 4 },
  figure: { flexGrow: 1, minWidth: "30%", gap: 2 },
  report: { flexDirection: "row", alignItems: "center", gap: 8 },
});
