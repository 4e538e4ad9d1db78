const WGS84_COMPATIBLE_DATUM = /^$|unknown|WGS(?:19)?84|4326|ETRS|ITRF|NAD83|GDA|JGD20|SIRGAS/i;
const REGIONAL_DATUM =
  /^(?:ED(?:19)?50|European(?:Datum)?19|NAD(?:19)?27|NorthAmerican(?:Datum)?1927|OSGB|OrdSrvy|NTF|Potsdam|DHDN|CH1903|Pulkovo|Tokyo|GCJ|BD09|AGD|P?SAD\d|Arc19|Merchich|NordSahara|Carthage|AinelAbd)/i;

/** Whether `datumName` is empty, WGS 84, or a datum within about 2 m of it. */
export function isWgs84Compatible(datumName: string): boolean {
  return WGS84_COMPATIBLE_DATUM.test(datumName.replace(/[\W_]/g, ''));
}

/** Whether `text` names a widespread datum that is tens to hundreds of metres from WGS 84. */
export function isRegionalDatum(text: string): boolean {
  return REGIONAL_DATUM.test(text.replace(/[\W_]/g, ''));
}
