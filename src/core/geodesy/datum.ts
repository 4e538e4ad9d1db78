const WGS84_COMPATIBLE_DATUM = /^$|unknown|WGS(?:19)?84|4326|ETRS|ITRF|NAD83|GDA|JGD20|SIRGAS/i;

/** Whether `datumName` is empty, WGS 84, or a datum within about 2 m of it. */
export function isWgs84Compatible(datumName: string): boolean {
  return WGS84_COMPATIBLE_DATUM.test(datumName.replace(/[\W_]/g, ''));
}
