import { parse, type Info } from 'csv-parse/sync';

import { RideLogError, type RideLogRow } from './rideLog';

const ACCELEROMETER_COLUMNS = ['accel_x', 'accel_y', 'accel_z'];
const GYROSCOPE_COLUMNS = ['gyro_x', 'gyro_y', 'gyro_z'];
const FIX_COLUMNS = ['speed_mps', 'accuracy_m'];
const REFERENCE_COLUMNS = ['expected_lean_deg', 'expected_longitudinal_g'];
const REQUIRED_COLUMNS = ['time_s', ...ACCELEROMETER_COLUMNS, ...GYROSCOPE_COLUMNS, ...FIX_COLUMNS];

const HEADER_PATTERN = /^.*time[_ ]s\b.*$/im;
const DELIMITER_PATTERN = /[,;\t|]/;
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const MISSING_VALUE_PATTERN = /^(|-|#?n\/?a|nan|null|none)$/i;

type CsvRecord = { record: string[]; info: Info };

function createLineError(line: number, cause: string) {
  return new RideLogError(`Line ${line}: ${cause}`);
}

/** The records from the header on. Title lines may precede it. */
function readRecords(text: string): CsvRecord[] {
  const header = HEADER_PATTERN.exec(text);
  if (!header) {
    throw new RideLogError(`No header line; expected the columns ${REQUIRED_COLUMNS.join(', ')}.`);
  }
  const precedingLineCount = text.slice(0, header.index).split('\n').length - 1;
  try {
    // With `info`, the library returns objects, which its declarations do not reflect.
    return parse('\n'.repeat(precedingLineCount) + text.slice(header.index), {
      delimiter: DELIMITER_PATTERN.exec(header[0])?.[0] ?? ',',
      info: true,
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
    }) as unknown as CsvRecord[];
  } catch (error) {
    throw new RideLogError(`Invalid CSV: ${(error as Error).message}`);
  }
}

function readColumnNames({ record, info }: CsvRecord) {
  const names = record.map((name) => name.trim().toLowerCase().replace(/\s+/g, '_'));
  for (const name of REQUIRED_COLUMNS) {
    const count = names.filter((candidate) => candidate === name).length;
    if (count !== 1) {
      throw createLineError(info.lines, `expected one column "${name}", found ${count}.`);
    }
  }
  return names;
}

function parseRow({ record, info }: CsvRecord, columnNames: string[]): RideLogRow {
  if (record.slice(columnNames.length).some((cell) => cell !== '')) {
    const cause = `${record.length} fields, but the header has ${columnNames.length}.`;
    throw createLineError(info.lines, cause);
  }
  const getCell = (name: string) => record[columnNames.indexOf(name)]?.trim() ?? '';
  const hasValue = (name: string) => !MISSING_VALUE_PATTERN.test(getCell(name));

  function readNumber(name: string) {
    const text = getCell(name).replace(',', '.').replace('\u2212', '-');
    if (NUMBER_PATTERN.test(text) && Number.isFinite(Number(text))) return Number(text);
    throw createLineError(info.lines, `${name} is "${getCell(name)}"; expected a number.`);
  }

  function readVector(sensor: string) {
    const readAxis = (axis: string) => readNumber(`${sensor}_${axis}`);
    return { x: readAxis('x'), y: readAxis('y'), z: readAxis('z') };
  }

  return {
    timeS: readNumber('time_s'),
    accelerometer: readVector('accel'),
    gyroscope: GYROSCOPE_COLUMNS.some(hasValue) ? readVector('gyro') : null,
    fix: FIX_COLUMNS.some(hasValue)
      ? { speedMps: readNumber('speed_mps'), accuracyM: readNumber('accuracy_m') }
      : null,
    expected: REFERENCE_COLUMNS.every(hasValue)
      ? {
          leanDeg: readNumber('expected_lean_deg'),
          longitudinalG: readNumber('expected_longitudinal_g'),
        }
      : null,
  };
}

/** Parses the format in docs/ride.md. Throws a `RideLogError` that names the line and cause. */
export function parseRideLog(text: string): RideLogRow[] {
  const [header, ...records] = readRecords(text.replace(/\r\n?/g, '\n'));
  if (!header || records.length === 0) throw new RideLogError('No data rows after the header.');
  const columnNames = readColumnNames(header);
  let previousTimeS = -Infinity;
  return records.map((record) => {
    const row = parseRow(record, columnNames);
    if (row.timeS < previousTimeS) {
      const cause = `time_s decreases from ${previousTimeS} to ${row.timeS}; sort the rows by time.`;
      throw createLineError(record.info.lines, cause);
    }
    previousTimeS = row.timeS;
    return row;
  });
}
