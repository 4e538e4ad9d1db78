/** The nominal accuracy of a GPS, QZSS or BeiDou URA index. IS-GPS-200, section 20.3.3.3.1.3. */
export function convertUraIndexToMetres(uraIndex: number): number {
  return uraIndex <= 6 ? Math.round(10 * 2 ** (1 + uraIndex / 2)) / 10 : 2 ** (uraIndex - 2);
}

const SISA_SEGMENTS = [
  { firstIndex: 100, firstValueM: 2, stepM: 0.16 },
  { firstIndex: 75, firstValueM: 1, stepM: 0.04 },
  { firstIndex: 50, firstValueM: 0.5, stepM: 0.02 },
  { firstIndex: 0, firstValueM: 0, stepM: 0.01 },
];
const MAXIMUM_SISA_INDEX = 125;

/** Returns -1 for "no accuracy prediction available". Galileo OS SIS ICD, section 5.1.12. */
export function convertSisaIndexToMetres(sisaIndex: number): number {
  const segment = SISA_SEGMENTS.find(({ firstIndex }) => sisaIndex >= firstIndex);
  return segment === undefined || sisaIndex > MAXIMUM_SISA_INDEX
    ? -1
    : segment.firstValueM + (sisaIndex - segment.firstIndex) * segment.stepM;
}
