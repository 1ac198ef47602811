import type { Vehicle, VehicleChanges } from "@svr/domain/vehicles";
import { queryClient } from "./cache";
import { api } from "./client";
import { usePages, type PagedQuery } from "./pages";
import { endSession } from "./session";
import { forgetVehicle, storeVehicle } from "./vehicleCache";

const FORMER = ["former-vehicles"];

export const useFormerVehicles = (): PagedQuery<Vehicle> =>
  usePages(FORMER, "/vehicles", { unpaired: true, limit: 200 });

export async function changeVehicle(vehicleId: string, changes: VehicleChanges): Promise<Vehicle> {
  const vehicle = await api.patch<Vehicle>(`/vehicles/${vehicleId}`, changes);
  storeVehicle(vehicle);
  return vehicle;
}

export async function unpairVehicle(vehicleId: string): Promise<void> {
  await api.delete(`/vehicles/${vehicleId}`);
  forgetVehicle(vehicleId, "unpaired");
  void queryClient.invalidateQueries({ queryKey: FORMER });
}

export async function deleteAccount(form: { password: string }): Promise<void> {
  await api.delete("/me", form);
  await endSession();
}
