import type { Migrate } from "./columns";

export const createAlerts: Migrate = async () => {};
