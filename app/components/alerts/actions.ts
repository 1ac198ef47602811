import { StackActions } from "@react-navigation/native";
import type { Alert } from "@svr/domain/alerts";
import { navigationRef } from "routes/links";

/** All that a notification must carry for its taps to work before the server has answered. */
export type AlertLead = Pick<Alert, "id" | "vehicleId" | "lat" | "lng" | "vehicleName">;

export const leadOf = ({ id, vehicleId, lat, lng, vehicleName }: Alert): AlertLead => ({
  id,
  vehicleId,
  lat,
  lng,
  vehicleName,
});

export const openAlert = ({ id }: AlertLead): void =>
  navigationRef.navigate("AlertDetail", { alertId: id });

/** Starts guidance with no preview. */
export function navigateToAlert(alert: AlertLead): void {
  const { id: alertId, vehicleId: targetVehicleId, lat, lng, vehicleName: name } = alert;
  if (lat === null || lng === null) return openAlert(alert);
  const params = { lat, lng, name, alertId, targetVehicleId, startNow: true };
  navigationRef.dispatch(StackActions.push("Navigation", params));
}

export function isAlertOnScreen({ id }: AlertLead): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === "AlertDetail" && route.params.alertId === id;
}
