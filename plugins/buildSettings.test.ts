import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readBuildSettings } from './buildSettings';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'binnacle-settings-'));

function createPemBlock(label: string) {
  return `-----BEGIN ${label}-----\nAAAA\n-----END ${label}-----`;
}

const CERTIFICATE = createPemBlock('CERTIFICATE');
const KEY = createPemBlock('PRIVATE KEY');

beforeAll(() => {
  writeFileSync(path.join(projectRoot, 'certificate.pem'), CERTIFICATE);
  writeFileSync(path.join(projectRoot, 'key.pem'), KEY);
  writeFileSync(path.join(projectRoot, 'both.pem'), `${CERTIFICATE}\n${KEY}`);
});
afterAll(() => rmSync(projectRoot, { recursive: true }));

it('has no source link and no credential by default', () => {
  expect(readBuildSettings({}, projectRoot)).toEqual({});
});

it('takes the source link from BINNACLE_SOURCE_URL', () => {
  const sourceUrl = 'https://example.org/binnacle';

  expect(readBuildSettings({ BINNACLE_SOURCE_URL: sourceUrl }, projectRoot)).toEqual({ sourceUrl });
});

it('rejects a source link that is not an https URL', () => {
  expect(() => readBuildSettings({ BINNACLE_SOURCE_URL: 'example.org' }, projectRoot)).toThrow(
    'must be an https URL',
  );
});

it.each([
  { BINNACLE_CERTIFICATE_FILE: 'certificate.pem', BINNACLE_KEY_FILE: 'key.pem' },
  { BINNACLE_CERTIFICATE_FILE: 'both.pem' },
  { BINNACLE_CERTIFICATE_FILE: 'both.pem', BINNACLE_KEY_FILE: 'both.pem' },
])('reads one certificate and one key from %j', (environment) => {
  expect(readBuildSettings(environment, projectRoot).credentialPem).toBe(`${CERTIFICATE}\n${KEY}`);
});

it('rejects a certificate without a key', () => {
  expect(() =>
    readBuildSettings({ BINNACLE_CERTIFICATE_FILE: 'certificate.pem' }, projectRoot),
  ).toThrow('must together hold');
});

it('names the variable whose file does not exist', () => {
  expect(() => readBuildSettings({ BINNACLE_KEY_FILE: 'absent.pem' }, projectRoot)).toThrow(
    'BINNACLE_KEY_FILE names',
  );
});
