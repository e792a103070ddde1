/**
 * Moves this process, its children and each device to the time zone in which the hour is now 12. A run then starts at
 * the same local hour whenever it happens and never crosses midnight, while the app and the backend keep real clocks.
 */
export function setMiddayTimeZone(): void {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  process.env.TZ = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
