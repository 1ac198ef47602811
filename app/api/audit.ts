import type { AuditActor, AuditEntry } from "@svr/domain/audit";
import { keys } from "./cache";
import { usePages, type PagedQuery } from "./pages";

const logAt = (vehicleId: string): string => `/vehicles/${encodeURIComponent(vehicleId)}/audit`;

export const useAuditLog = (vehicleId: string, actorId: string | null): PagedQuery<AuditEntry> =>
  usePages(keys.vehicle(vehicleId, "audit"), logAt(vehicleId), { actorId });

export const useAuditActors = (vehicleId: string): PagedQuery<AuditActor> =>
  usePages(keys.vehicle(vehicleId, "audit-actors"), `${logAt(vehicleId)}/actors`);
