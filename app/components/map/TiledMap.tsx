import RecentreIcon from "@material-symbols/svg-400/rounded/my_location.svg";
import type { Point } from "@svr/domain/geo";
import { SECOND } from "@svr/domain/time";
import { GOOD_ACCURACY_M } from "@svr/domain/vehicles";
import Constants from "expo-constants";
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from "react-native-maps";
import { IconButton } from "components/IconButton";
import { useIsDark, usePalette } from "utils/theme";
import { MarkDisc, marksOf } from "./marks";
import type { MapLine, MapProps } from "./types";
import type { Viewport } from "./viewport";

/** Android crashes on a Google map that has no key. */
export const HAS_TILES: boolean = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] ?? false;

// The library has no event for tiles that fail, only one for success.
const TILES_LIMIT_MS = 8 * SECOND;
const EQUATOR_M_PER_PX = 156_543;

const latLngOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function cameraOf({ centre, metresPerPx }: Viewport) {
  const zoom = Math.log2((EQUATOR_M_PER_PX * Math.cos((centre.lat * Math.PI) / 180)) / metresPerPx);
  return { center: latLngOf(centre), zoom: Math.min(zoom, 19), heading: 0, pitch: 0 };
}

function Line({ points, tone = "accent", dashed }: MapLine): ReactNode {
  return (
    <Polyline
      coordinates={useMemo(() => points.map(latLngOf), [points])}
      strokeColor={usePalette()[tone]}
      strokeWidth={dashed ? 4 : 6}
      lineDashPattern={dashed ? [8, 8] : undefined}
    />
  );
}

export function TiledMap(props: MapProps & { home: Viewport; onFail: () => void }): ReactNode {
  const { home, label, pin, lines = [], interactive = false, onLongPress, onFail } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const scheme = useIsDark() ? "dark" : "light";
  const map = useRef<MapView>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [isMoved, setMoved] = useState(false);
  const fail = useEffectEvent(onFail);
  const {
    centre: { lat, lng },
    metresPerPx,
  } = home;

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => fail(), TILES_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  // A camera that keeps moving would keep the map from ever reporting that it has loaded.
  useEffect(() => {
    if (!isLoaded || isMoved) return;
    map.current?.animateCamera(cameraOf({ centre: { lat, lng }, metresPerPx }), { duration: 400 });
  }, [isLoaded, isMoved, lat, lng, metresPerPx]);

  const circleColor = (pin?.accuracyM ?? 0) > GOOD_ACCURACY_M ? palette.warning : palette.vivid;
  return (
    <View style={[StyleSheet.absoluteFill, !interactive && { pointerEvents: "none" }]}>
      <MapView
        ref={map}
        aria-label={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={cameraOf(home)}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={() => setLoaded(true)}
        onRegionChangeStart={(_, { isGesture }) => isGesture && setMoved(true)}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          onLongPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
        testID="map-tiles"
      >
        {pin?.accuracyM ? (
          <Circle
            center={latLngOf(pin.point)}
            radius={pin.accuracyM}
            strokeColor={circleColor}
            fillColor={`${circleColor}29`}
          />
        ) : null}
        {lines.map((line) => (
          <Line key={line.id} {...line} />
        ))}
        {marksOf(props).map(({ id, point, label, onPress, turnDeg, ...look }, index) => (
          <Marker
            key={id}
            aria-label={label}
            coordinate={latLngOf(point)}
            anchor={{ x: 0.5, y: 0.5 }}
            rotation={turnDeg}
            zIndex={index}
            onPress={onPress}
            testID={`mark-${id}`}
          >
            <MarkDisc {...look} />
          </Marker>
        ))}
      </MapView>
      {isMoved && (
        <View style={{ position: "absolute", top: 10, right: 10 }}>
          <IconButton
            ground="page"
            tone="accent"
            glyph={RecentreIcon}
            label={t("map.recentre")}
            onPress={() => setMoved(false)}
          />
        </View>
      )}
    </View>
  );
}
