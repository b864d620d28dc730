export type CredentialErrorCode =
  | 'unreadableFile'
  | 'fileTooLarge'
  | 'notPem'
  | 'utf16'
  | 'der'
  | 'pkcs12'
  | 'damaged'
  | 'encryptedKey'
  | 'notRsa'
  | 'keyMissing'
  | 'certificateMissing'
  | 'mismatch'
  | 'saveFailed';

/** The message never contains key material. */
export class CredentialError extends Error {
  readonly code: CredentialErrorCode;

  constructor(code: CredentialErrorCode, message: string) {
    super(message);
    this.name = 'CredentialError';
    this.code = code;
  }
}
