import type { DeviceCredentials } from "@svr/server/vehicles/devices";
import qrcode from "qrcode-terminal";

export function printQrCode(text: string): void {
  qrcode.generate(text, { small: true });
}

export function printCredentials(
  credentials: DeviceCredentials,
  { json }: { json: boolean },
): void {
  if (json) return console.log(JSON.stringify(credentials));
  const { deviceId, pairingCode, secret } = credentials;
  printQrCode(deviceId);
  console.log(`Device ID     ${deviceId}  (the QR code holds only this)
Pairing code  ${pairingCode}  (for the owner)
Secret        ${secret}  (the unit's MQTT password)

Note the code and the secret now. They cannot be shown again.`);
}
