import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

type Environment = Record<string, string | undefined>;

/** The `extra` field of the app configuration, which src/services/device/buildInfo.ts reads. */
type BuildSettings = { sourceUrl?: string; credentialPem?: string };

function readSourceUrl({ BINNACLE_SOURCE_URL: sourceUrl }: Environment) {
  if (!sourceUrl) return undefined;
  if (!sourceUrl.startsWith('https://') || !URL.canParse(sourceUrl)) {
    throw new Error(`BINNACLE_SOURCE_URL must be an https URL, but is "${sourceUrl}".`);
  }
  return sourceUrl;
}

function readCredentialPem(environment: Environment, projectRoot: string) {
  const texts = ['BINNACLE_CERTIFICATE_FILE', 'BINNACLE_KEY_FILE'].flatMap((variableName) => {
    const filePath = environment[variableName];
    if (!filePath) return [];
    const absolutePath = path.resolve(projectRoot, filePath);
    if (!existsSync(absolutePath)) {
      throw new Error(`${variableName} names ${absolutePath}, which does not exist.`);
    }
    return [readFileSync(absolutePath, 'utf8')];
  });
  if (texts.length === 0) return undefined;

  const pem = [...new Set(texts)].join('\n');
  if (
    !pem.includes('-----BEGIN CERTIFICATE-----') ||
    !/-----BEGIN (RSA )?PRIVATE KEY-----/.test(pem)
  ) {
    throw new Error(
      'BINNACLE_CERTIFICATE_FILE and BINNACLE_KEY_FILE must together hold a PEM certificate and an unencrypted PEM private key.',
    );
  }
  return pem;
}

/** Relative file paths start at `projectRoot`. */
export function readBuildSettings(environment: Environment, projectRoot: string): BuildSettings {
  return {
    sourceUrl: readSourceUrl(environment),
    credentialPem: readCredentialPem(environment, projectRoot),
  };
}
