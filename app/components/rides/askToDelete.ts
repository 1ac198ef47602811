import type { Ride } from "@svr/domain/rides";
import i18next from "i18next";
import { deleteRide } from "api/rides";
import { confirm } from "components/confirm";
import { toast } from "components/toast";

/** Asks first, and tells the user how it went. Resolves to whether the ride is gone. */
export async function askToDelete(ride: Ride): Promise<boolean> {
  const isSure = await confirm({
    title: i18next.t("rides.delete.title"),
    detail: i18next.t(`rides.delete.${ride.status}`),
    action: i18next.t("rides.delete.action"),
    danger: true,
  });
  if (!isSure) return false;
  try {
    await deleteRide(ride);
    toast.done(i18next.t("rides.delete.done"));
    return true;
  } catch (error) {
    toast.failed(error);
    return false;
  }
}
