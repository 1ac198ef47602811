/** Paths that mail and shared links open: in the web app, or after `APP_SCHEME://` in the app. */
export const APP_SCHEME = "smartvehicleremote";

export const resetPath = (token: string): string => `reset/${token}`;
export const invitePath = (code: string): string => `invite/${code}`;
export const alertPath = (alertId: string): string => `alerts/${alertId}`;
