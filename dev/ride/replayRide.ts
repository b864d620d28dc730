import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { measureAccuracy } from './measureAccuracy';
import { parseRideLog } from './parseRideLog';
import { replayRideLog, type ReplayResult } from './replayRideLog';
import type { RideLogRow } from './rideLog';

const USAGE = 'Usage: npm run --silent replay:ride -- FILE.csv [--samples | --accuracy]';

/** Spreadsheets save "Unicode text" as UTF-16 with a byte order mark. */
function readText(filePath: string) {
  const bytes = readFileSync(filePath);
  const isUtf16 = bytes[0] === 0xff && bytes[1] === 0xfe;
  return new TextDecoder(isUtf16 ? 'utf-16le' : 'utf-8').decode(bytes);
}

function roundValue(value: number) {
  return Number(value.toFixed(3));
}

function formatJson(values: Record<string, number>) {
  return JSON.stringify(values, (_key, value: unknown) =>
    typeof value === 'number' ? roundValue(value) : value,
  );
}

function formatSamples(rows: RideLogRow[], { samples }: ReplayResult) {
  const lines = samples.map(({ leanDeg, longitudinalG }, index) =>
    [rows[index]!.timeS, roundValue(leanDeg), roundValue(longitudinalG)].join(','),
  );
  return ['time_s,lean_deg,longitudinal_g', ...lines].join('\n');
}

async function runReplay() {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      samples: { type: 'boolean' },
      accuracy: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (options.help) return USAGE;
  const [fileName] = positionals;
  if (!fileName || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project root and passes the caller's directory in INIT_CWD.
  const rows = parseRideLog(readText(path.resolve(process.env.INIT_CWD ?? '', fileName)));
  const result = await replayRideLog(rows);
  if (options.samples) return formatSamples(rows, result);
  if (options.accuracy) return formatJson(measureAccuracy(rows, result));
  const { maxLeanLeftDeg, maxLeanRightDeg, maxAccelG, maxBrakeG } = result.maxima;
  return formatJson({ maxLeanLeftDeg, maxLeanRightDeg, maxAccelG, maxBrakeG });
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

runReplay().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
