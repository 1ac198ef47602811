import ZoomInIcon from "@material-symbols/svg-400/rounded/add.svg";
import RecentreIcon from "@material-symbols/svg-400/rounded/my_location.svg";
import ZoomOutIcon from "@material-symbols/svg-400/rounded/remove.svg";
import { METRES_PER_MILE } from "@svr/domain/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton } from "components/IconButton";
import { Text } from "components/Text";
import { METRES_PER_FOOT, useFormat } from "utils/format";
import { TOUCH, usePalette } from "utils/theme";
import { MarkDisc, marksOf } from "./marks";
import { PanelDrawing } from "./PanelDrawing";
import type { MapProps } from "./types";
import { panned, pixelOf, pointAt, roundBelow, zoomed, type Size, type Viewport } from "./viewport";

const LONGEST_SCALE_PX = 80;

/** The map without tiles: a grid with the coordinates, on which everything is still to scale. */
export function PlainPanel(props: MapProps & { home: Viewport; size: Size }): ReactNode {
  const { home, size, label, pin, lines, heading, interactive, onLongPress } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const [moved, setMoved] = useState<Viewport | null>(null);
  const viewport = moved ?? home;
  const zoom = (factor: number) => setMoved((last) => zoomed(last ?? home, factor));

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX: x, changeY: y }) => setMoved((last) => panned(last ?? home, { x, y }))),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoom(scaleChange)),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart((pixel) => onLongPress?.(pointAt(pixel, viewport, size))),
  );

  const longestM = LONGEST_SCALE_PX * viewport.metresPerPx;
  const imperialM = longestM < METRES_PER_MILE ? METRES_PER_FOOT : METRES_PER_MILE;
  const unitM = format.unit === "mi" ? imperialM : 1;
  const scaleM = roundBelow(longestM / unitM) * unitM;
  const gridPx = scaleM / viewport.metresPerPx;
  const tag = [styles.tag, { backgroundColor: palette.card }];

  const drawing = (
    <View role="img" aria-label={label} collapsable={false} testID="map-panel">
      <PanelDrawing pin={pin} lines={lines} viewport={viewport} size={size} gridPx={gridPx} />
    </View>
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      {interactive ? <GestureDetector gesture={gesture}>{drawing}</GestureDetector> : drawing}
      {marksOf(props).map(({ id, point, label, onPress, ...look }) => {
        const { x, y } = pixelOf(point, viewport, size);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        const place = [styles.mark, { left: x - TOUCH / 2, top: y - TOUCH / 2 }];
        const disc = <MarkDisc {...look} />;
        return onPress ? (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={onPress}
            style={place}
            testID={`mark-${id}`}
          >
            {disc}
          </Pressable>
        ) : (
          <View key={id} style={[place, styles.untouchable]} testID={`mark-${id}`}>
            {disc}
          </View>
        );
      })}
      <View style={[styles.legend, styles.untouchable]}>
        <Text kind="caption" tone="muted" style={tag} testID="map-coordinates">
          {format.coordinates(pin?.point ?? heading?.point ?? viewport.centre)}
        </Text>
        <View style={[tag, styles.scale]}>
          <Text kind="caption" tone="muted">
            {format.distance(scaleM)}
          </Text>
          <View style={[styles.bar, { width: gridPx, borderColor: palette.muted }]} />
        </View>
      </View>
      {interactive && (
        <View style={styles.buttons}>
          <IconButton
            ground="page"
            glyph={ZoomInIcon}
            label={t("map.zoomIn")}
            onPress={() => zoom(2)}
          />
          <IconButton
            ground="page"
            glyph={ZoomOutIcon}
            label={t("map.zoomOut")}
            onPress={() => zoom(0.5)}
          />
          {moved && (
            <IconButton
              ground="page"
              tone="accent"
              glyph={RecentreIcon}
              label={t("map.recentre")}
              onPress={() => setMoved(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    width: TOUCH,
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
  },
  untouchable: { pointerEvents: "none" },
  legend: {
    position: "absolute",
    left: 10,
    right: 10,
    bottom: 8,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6, flexShrink: 1 },
  scale: { flexDirection: "row", alignItems: "center", gap: 6, flexShrink: 0 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  buttons: { position: "absolute", top: 10, right: 10, gap: 8 },
});
