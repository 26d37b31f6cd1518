const escape = (text: string): string => text.replace(/[\\;,:"]/g, '\\$&');

/** The text of a QR code that a phone's camera turns into "Join this network". */
export function wifiJoinCode(ssid: string, password: string | null): string {
  return password
    ? `WIFI:T:WPA;S:${escape(ssid)};P:${escape(password)};;`
    : `WIFI:T:nopass;S:${escape(ssid)};;`;
}
