import type { Migrate } from "./columns";

export const createTrips: Migrate = async () => {};
