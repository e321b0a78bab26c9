export type BackupErrorCode =
  | 'truncated'
  | 'corrupted'
  | 'foreign'
  | 'unsupported_zip'
  | 'inconsistent'
  | 'newer_version'
  | 'too_large';

/** The content violates the backup format. `code` selects the message that the user sees. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}
