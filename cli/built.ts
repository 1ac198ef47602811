import { fileURLToPath } from "node:url";

// This file runs from cli/ in a checkout and from dist/ once bundled. Both lie beside dist/.
const inDist = (name: string): string => fileURLToPath(new URL(`../dist/${name}`, import.meta.url));

export const WEB_ROOT = inDist("web");
export const VEHICLE_PAGE_ROOT = inDist("vehicle-page");
