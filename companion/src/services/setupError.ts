import type { SetupFailure } from '../types/setup';

export class SetupError extends Error {
  readonly failure: SetupFailure | 'wrongCode';

  constructor(failure: SetupFailure | 'wrongCode') {
    super(`Setup failed with "${failure}".`);
    this.failure = failure;
  }
}
