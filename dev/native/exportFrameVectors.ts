import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { frame_headers, frames } from '../../test/fixtures/protocol-vectors.json';

import { BUILD_DIRECTORY } from './buildKotlin';

function flattenValue(key: string, value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [`${key}=${value}`];
  const lines = Object.entries(value).flatMap(([name, item]) =>
    flattenValue(`${key}.${name}`, item),
  );
  return Array.isArray(value) ? [`${key}.length=${value.length}`, ...lines] : lines;
}

/** Writes the frame vectors as Java properties, since the JDK has no JSON parser, and returns the path. */
export function exportFrameVectors() {
  const file = path.join(BUILD_DIRECTORY, 'frame-vectors.properties');
  const lines = [
    ...flattenValue('frames', frames),
    ...flattenValue('frame_headers', frame_headers),
  ];
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  writeFileSync(file, lines.join('\n'));
  return file;
}
