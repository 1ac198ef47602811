import { distanceM } from "../geo";
import { SECOND } from "../time";
import { KMH } from "./measures";
import type { GuideFix } from "./tracker/tracker";

/** Two receivers on one vehicle may differ by this, besides twice their stated accuracies. */
const TOGETHER_M = 25;
/** Two speeds on one vehicle may differ by this, and by hard braking for each second between. */
const TOGETHER_KMH = 12;
const BRAKING_KMH_PER_S = 12;
/** Fixes further apart in time than this cannot be compared. */
const COMPARABLE_S = 3;

/** Tells whether the phone is travelling with the vehicle, by comparing their fixes. */
export class Escort {
  private readonly last: { vehicle?: GuideFix; phone?: GuideFix } = {};
  private wasTogether = false;

  /** Without a position from any vehicle, the phone is all that there is. */
  get isPhoneAboard(): boolean {
    return this.wasTogether || !this.last.vehicle;
  }

  take(fix: GuideFix): void {
    if (!fix.point) return;
    this.last[fix.source] = fix;
    const { vehicle, phone } = this.last;
    if (!vehicle?.point || !phone?.point) return;
    const seconds = Math.abs(vehicle.at - phone.at) / SECOND;
    const [vehicleKmh, phoneKmh] = [vehicle.speedKmh, phone.speedKmh];
    const reachM =
      TOGETHER_M +
      2 * Math.hypot(vehicle.accuracyM ?? 0, phone.accuracyM ?? 0) +
      (Math.max(vehicleKmh ?? 0, phoneKmh ?? 0) + TOGETHER_KMH) * KMH * seconds;
    const speedGap = vehicleKmh === null || phoneKmh === null ? 0 : Math.abs(vehicleKmh - phoneKmh);
    const agree =
      distanceM(vehicle.point, phone.point) <= reachM &&
      speedGap <= TOGETHER_KMH + BRAKING_KMH_PER_S * seconds;
    if (seconds <= COMPARABLE_S) this.wasTogether = agree;
  }
}
