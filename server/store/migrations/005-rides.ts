import type { Migrate } from "./columns";

export const createRides: Migrate = async () => {};
