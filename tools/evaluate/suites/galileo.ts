import path from 'node:path';

import type { Ephemeris } from '../../../src/core/gnss/ephemeris/Ephemeris';
import { createGpsTime } from '../../../src/core/gnss/model/GpsTime';
import {
  NavigationMessageDecoder,
  TYPE_GALILEO_INAV,
} from '../../../src/core/gnss/navigation-message/NavigationMessageDecoder';
import { splitFields } from '../../../src/core/gnss/rinex/rinexHeader';
import { readGnssText } from '../../gnss/readGnssText';
import { readEphemerides } from '../../gnss/readRecording';
import type { Figure } from '../../report/figures';
import { findDataFile } from '../gnss/dataFiles';
import { compareEphemerides, reportComparison } from '../rtcm/compareDecodedData';
import type { SuiteContext } from '../SuiteContext';

const PART_BIT_COUNT = 114n;
const CRC_PROTECTED_BIT_COUNT = 220;

/** A recorded page has 6 tail bits after each part. Android omits them and appends 4 zeros. */
function convertToAndroidPage(hexadecimalPage: string): number[] {
  const page = BigInt(`0x${hexadecimalPage}`);
  const evenPart = page >> (PART_BIT_COUNT + 12n);
  const oddPart = (page >> 6n) % (1n << PART_BIT_COUNT);
  const androidPage = ((evenPart << PART_BIT_COUNT) | oddPart) << 4n;
  return Array.from(Buffer.from(androidPage.toString(16).padStart(58, '0'), 'hex'));
}

/** Flips one bit, which differs from page to page. */
function corruptPage(page: number[], pageIndex: number): number[] {
  const bitIndex = pageIndex % CRC_PROTECTED_BIT_COUNT;
  return page.map((byte, index) =>
    index === bitIndex >> 3 ? byte ^ (0x80 >> (bitIndex & 7)) : byte,
  );
}

function decodePages(
  lines: readonly string[],
  modifyPage: (page: number[], pageIndex: number) => number[] = (page) => page,
): Ephemeris[] {
  const decoder = new NavigationMessageDecoder();
  return lines.flatMap((line, index) => {
    const [week, timeOfWeekS, svid, , , hexadecimalPage] = splitFields(line);
    const data = modifyPage(convertToAndroidPage(hexadecimalPage), index);
    const time = createGpsTime(Number(week), Number(timeOfWeekS));
    const message = { type: TYPE_GALILEO_INAV, svid: Number(svid), data };
    return decoder.decodeMessage(message, { time, observations: [] }).ephemeris ?? [];
  });
}

export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  const setDirectory = path.join(dataDirectory, 'galileo-inav');
  const pagesPath = findDataFile(setDirectory, 'pages.txt');
  const expectedPath = findDataFile(setDirectory, 'expected.nav');
  if (pagesPath === undefined || expectedPath === undefined) {
    return [];
  }
  const lines = readGnssText(pagesPath, (text) => text.trim().split('\n'));
  return [
    { label: 'pages', value: lines.length },
    ...reportComparison(
      'ephemerides',
      compareEphemerides(decodePages(lines), readEphemerides(expectedPath)),
    ),
    {
      label: 'ephemerides from pages with one wrong bit',
      value: decodePages(lines, corruptPage).length,
      maximum: 0,
    },
  ];
}
