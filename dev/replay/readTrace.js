import { parse as parseCsv } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

const REQUIRED_COLUMNS = ['timestamp', 'lat', 'lng'];
const SEGMENTS = ['drive', 'walk', 'dwell'];
const DEFAULT_ACCURACY_M = 5;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/i;

function parseHeader(cells) {
  const columns = cells.map((cell) => cell.toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) throw new Error(`the header lacks ${missingColumns.join(', ')}`);
  return columns;
}

function parseTimestampMs({ timestamp }) {
  const timestampMs = Date.parse(timestamp);
  if (!TIMESTAMP_PATTERN.test(timestamp) || Number.isNaN(timestampMs)) {
    throw new Error(`timestamp is '${timestamp}'; expected ISO 8601 with an offset`);
  }
  return timestampMs;
}

function parseOptionalNumber(row, column) {
  if (!row[column]) return null;
  const value = Number(row[column]);
  if (!Number.isFinite(value)) throw new Error(`${column} is '${row[column]}'; expected a number`);
  return value;
}

function parseCoordinate(row, column, maxDegrees) {
  const degrees = parseOptionalNumber(row, column);
  if (degrees === null || Math.abs(degrees) > maxDegrees) {
    throw new Error(`${column} is '${row[column]}'; expected -${maxDegrees} to ${maxDegrees}`);
  }
  return degrees;
}

function parseSegment(row) {
  const segment = row.segment?.toLowerCase() ?? 'drive';
  if (!SEGMENTS.includes(segment)) {
    throw new Error(`segment is '${row.segment}'; expected one of ${SEGMENTS.join(', ')}`);
  }
  return segment;
}

/** Returns the row's location sample, or null for a row outside the drive, which csv-parse then omits. */
function parseRow(row, { lines: lineNumber }) {
  try {
    if (parseSegment(row) !== 'drive') return null;
    return {
      timestampMs: parseTimestampMs(row),
      lat: parseCoordinate(row, 'lat', 90),
      lng: parseCoordinate(row, 'lng', 180),
      accuracyM: parseOptionalNumber(row, 'accuracy_m') ?? DEFAULT_ACCURACY_M,
      speedMps: parseOptionalNumber(row, 'speed_mps'),
      headingDeg: parseOptionalNumber(row, 'heading_deg'),
    };
  } catch (cause) {
    throw new Error(`line ${lineNumber}: ${cause.message}`, { cause });
  }
}

/**
 * Returns the location samples of a GPS trace in CSV format. `timestamp`, `lat` and `lng` are required
 * columns; `accuracy_m`, `speed_mps`, `heading_deg` and `segment` are optional, and others are ignored.
 */
export async function readTrace(filePath) {
  const samples = parseCsv(await readFile(filePath), {
    bom: true,
    trim: true,
    skipEmptyLines: true,
    columns: parseHeader,
    onRecord: parseRow,
  });
  if (samples.length === 0) throw new Error('the file has no drive rows');
  return samples;
}
