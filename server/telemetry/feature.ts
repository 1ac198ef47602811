import type { Feature, Services } from "../feature";
import { forgetOldReports } from "./seen-reports";

const FORGET_EVERY_MS = 250;

export const telemetryFeature = ({ db, clock }: Services): Feature => ({
  sweeps: [{ everyMs: FORGET_EVERY_MS, run: () => forgetOldReports(db, clock.now()) }],
});
