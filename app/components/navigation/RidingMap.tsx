import type { Trip } from "@svr/domain/trips";
import { inUnit } from "@svr/domain/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapPane } from "components/map/MapPane";
import { Text } from "components/Text";
import { useFormat } from "utils/format";
import { useGuidanceView } from "utils/guidance";
import { PALETTES } from "utils/theme";
import { GROWING_MAP } from "./MapColumn";
import { destinationMark } from "./marks";

/** The map closes in as the next turn comes near. */
const SPANS_M = [250, 500, 1000];

/** A road sign looks the same by day and by night. */
function SpeedLimit(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useGuidanceView();
  const limitKmh = view.state === "guiding" ? view.frame.speedLimitKmh : null;
  if (limitKmh === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t("navigation.speedLimit", { speed: format.speed(limitKmh) })}
      style={styles.sign}
      testID="speed-limit"
    >
      <Text kind="heading" allowFontScaling={false} style={styles.limit}>
        {format.number(inUnit(limitKmh, format.unit))}
      </Text>
    </View>
  );
}

export function RidingMap({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { route, position, frame, to } = trip;
  const isLineCurrent = (frame?.routeRevision ?? trip.routeRevision) === trip.routeRevision;
  const isFollowed = frame?.state !== "rerouting" && frame?.state !== "no_route" && isLineCurrent;
  const turnM = frame?.manoeuvres[0]?.metres ?? frame?.beeline?.metres ?? 0;
  const spanM = SPANS_M.find((span) => span > 2.5 * turnM) ?? SPANS_M.at(-1);
  return (
    <View style={GROWING_MAP}>
      <MapPane
        interactive
        label={t("navigation.routeMap")}
        camera={{ follow: position ?? to, spanM }}
        lines={
          route ? [{ id: "route", points: route.line, tone: isFollowed ? "accent" : "muted" }] : []
        }
        markers={[destinationMark(to)]}
        heading={position && { point: position, degrees: position.headingDeg }}
        style={StyleSheet.absoluteFill}
      />
      {trip.mode === "ride" && <SpeedLimit />}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    position: "absolute",
    top: 10,
    left: 10,
    width: 56,
    height: 56,
    borderRadius: 28,
    borderWidth: 6,
    borderColor: PALETTES.light.danger,
    backgroundColor: PALETTES.light.page,
    alignItems: "center",
    justifyContent: "center",
  },
  limit: { fontSize: 20, color: PALETTES.light.ink },
});
