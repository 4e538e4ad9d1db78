import type { SlicedWork } from '../state/SlicedWork';
import { isNoteKey } from './csv/csvHeaders';
import { type CsvTable, describeTable, hasLabel } from './csv/describeTable';
import { type CsvLayout, findCsvLayout, findNextLayout } from './csv/findCsvLayout';
import { type CsvRow, type NumberedRow, readCsvChunks } from './csv/readCsvChunks';
import { getCell, readRowPoint } from './csv/readRowPoint';
import { unescapeFormula } from './csvText';
import type { Survey } from './GeoFile';
import type { GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { GeoFileError, MAXIMUM_SKIPPED_COUNT } from './GeoFileError';
import { parseDecimal } from './pointFields';
import { parseSurvey, SURVEY_FIELDS } from './surveyFields';

const SAMPLE_ROW_COUNT = 200;
const TOTAL_LABEL =
  /^(?:(?:grand )?totals?|total g[ée]n[ée]ral|sum|somme|suma|المجموع|الإجمالي):?$/i;
/** Accepts a sum of latitudes that a spreadsheet has rounded to two decimals. */
const TOTAL_TOLERANCE_DEG = 0.01;

function readSurvey(cells: CsvRow, { columns, layout }: CsvTable): Survey | undefined {
  return columns[layout.columnIndices.accuracyM]?.use === 'survey'
    ? parseSurvey((field) => getCell(cells, layout, field))
    : undefined;
}

function hasSurveyValue(
  survey: Survey | undefined,
  layout: CsvLayout,
  columnIndex: number,
): boolean {
  return (
    survey !== undefined &&
    SURVEY_FIELDS.some(
      (field) => layout.columnIndices[field] === columnIndex && survey[field] !== null,
    )
  );
}

/** The text of the note columns, then "Header: value" for each cell that has no other use. */
function readNote(cells: CsvRow, { columns, layout }: CsvTable, survey?: Survey): string {
  const noteLines: string[] = [];
  const labelledLines: string[] = [];
  columns.forEach(({ header, use }, index) => {
    const isNote = use === 'note' || (use === 'survey' && !hasSurveyValue(survey, layout, index));
    const text = isNote ? unescapeFormula(cells[index]?.trim() ?? '') : '';
    if (text === '') {
      return;
    }
    if (header === '' || isNoteKey(layout.keys[index])) {
      noteLines.push(text);
    } else {
      labelledLines.push(`${header}: ${text}`);
    }
  });
  return noteLines.concat(labelledLines).join('\n');
}

function addRow(
  { cells, rowNumber }: NumberedRow,
  point: PointResult,
  table: CsvTable,
  builder: GeoFileBuilder,
): void {
  const { layout } = table;
  const name = getCell(cells, layout, 'name');
  if (table.isTrack && !hasLabel(cells, layout)) {
    builder.addPolylinePoint({ entryNumber: rowNumber, name }, point);
  } else {
    const survey = readSurvey(cells, table);
    const note = readNote(cells, table, survey);
    const group = getCell(cells, layout, 'group');
    builder.addWaypoint({ entryNumber: rowNumber, name, note, group, survey }, point);
  }
}

function hasTotalLabel(cells: CsvRow): boolean {
  return cells.some((cell) => TOTAL_LABEL.test(cell.trim()));
}

/**
 * Returns a predicate to call on each row in order. A place can also be named "Total", so the
 * latitude of a row of totals must be the sum of the latitudes above it.
 */
function createTotalRowDetector(): (cells: CsvRow, layout: CsvLayout) => boolean {
  let latitudeCount = 0;
  let latitudeSumDeg = 0;
  return (cells, layout) => {
    const latitudeDeg = parseDecimal(getCell(cells, layout, 'latitude'));
    // A neighbour of a single place is within the tolerance, so that sum must be exact.
    const toleranceDeg = latitudeCount > 1 ? TOTAL_TOLERANCE_DEG : 0;
    const isSum = Math.abs(latitudeDeg - latitudeSumDeg) <= toleranceDeg;
    if (Number.isFinite(latitudeDeg)) {
      latitudeCount += 1;
      latitudeSumDeg += latitudeDeg;
    }
    return isSum && hasTotalLabel(cells);
  };
}

function startTable(
  layout: CsvLayout,
  sampleRows: readonly NumberedRow[],
  builder: GeoFileBuilder,
): CsvTable {
  const table = describeTable(
    layout,
    sampleRows.map(({ cells }) => cells).filter((cells) => !hasTotalLabel(cells)),
  );
  if (builder.columns.length === 0) {
    builder.columns = table.columns.filter(({ header }) => header !== '');
    builder.hasExplicitGroups = layout.keys.includes('collection');
  }
  return table;
}

function endTable(table: CsvTable | null, builder: GeoFileBuilder): void {
  if (table?.isTrack) {
    builder.endTrack({ name: '', note: '' });
  }
}

/** Reads one point from each row below the header. A further header starts a new table. */
export function* parseCsv(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork {
  const isTotalRow = createTotalRowDetector();
  let layout = findCsvLayout(bytes);
  let table: CsvTable | null = null;
  let unreadRowCount = 0;
  for (const { rows, progress } of readCsvChunks(bytes, layout.delimiter)) {
    yield progress;
    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      if (row.rowNumber <= layout.headerRowIndex + 1 || isTotalRow(row.cells, layout)) {
        continue;
      }
      table ??= startTable(layout, rows.slice(index, index + SAMPLE_ROW_COUNT), builder);
      const point = readRowPoint(row.cells, layout, table.decimalMark);
      const isUnread = typeof point === 'string';
      unreadRowCount += isUnread ? 1 : 0;
      // This also counts repeated headers, each of which is first tried in every notation.
      if (unreadRowCount > MAXIMUM_SKIPPED_COUNT) {
        throw new GeoFileError(
          'too_many_points',
          `More than ${MAXIMUM_SKIPPED_COUNT} rows have no position`,
        );
      }
      const nextLayout = isUnread ? findNextLayout(row, layout) : null;
      if (nextLayout === null) {
        addRow(row, point, table, builder);
      } else if (nextLayout !== layout) {
        endTable(table, builder);
        layout = nextLayout;
        table = null;
      }
      yield progress;
    }
  }
  endTable(table, builder);
}
