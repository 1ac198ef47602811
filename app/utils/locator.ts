import * as Location from "expo-location";
import type { LocationAccess, Locator } from "./locator.types";

const accessOf = ({ granted, status }: Location.PermissionResponse): LocationAccess =>
  granted ? "granted" : status === "denied" ? "denied" : "unasked";

export const locator: Locator = {
  access: async () => accessOf(await Location.getForegroundPermissionsAsync()),
  ask: async () => accessOf(await Location.requestForegroundPermissionsAsync()),
  async watch(isPrecise, onReading) {
    const options = isPrecise
      ? { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 }
      : { accuracy: Location.Accuracy.Balanced, distanceInterval: 10 };
    const subscription = await Location.watchPositionAsync(options, onReading);
    return () => subscription.remove();
  },
};
