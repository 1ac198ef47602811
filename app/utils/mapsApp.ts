import type { Point } from "@svr/domain/geo";
import { Linking, Platform } from "react-native";

/** Hands a destination to the phone's own maps app. It fails on a phone that has none. */
export function openInMapsApp({ lat, lng }: Point): Promise<unknown> {
  const at = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // In a browser this opens a new tab, where expo-linking would leave the app.
  return Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${at}`,
      android: `geo:${at}?q=${at}`,
      default: `https://www.openstreetmap.org/directions?to=${at}`,
    }),
  );
}
