export type BackupProblem =
  | 'notBackup'
  | 'packed'
  | 'cutShort'
  | 'damaged'
  | 'newer'
  | 'tooLarge'
  | 'wrongPassphrase'
  | 'unreadable'
  | 'noRoom'
  | 'overfull';

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
  }
}

export function refuse(problem: BackupProblem): never {
  throw new BackupError(problem);
}
