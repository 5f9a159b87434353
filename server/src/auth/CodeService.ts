import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, type User } from '@label-designer/api/auth';
import { ApiError } from '@label-designer/api/errors';

import { addSeconds, type Clock, MINUTE_SECONDS } from '../clock';
import type { Database } from '../database/database';
import type { CodePurpose } from '../database/tables';
import { areSignaturesEqual, type Signer } from './Signer';

const MAX_ATTEMPT_COUNT = 5;

/** A code that was entered correctly and has not been redeemed yet. */
export interface MatchedCode {
  userId: string;
  codeHmac: string;
}

export class CodeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly signer: Signer,
  ) {}

  /** Returns a new code, which replaces the user's earlier code for `purpose`. */
  async createCode(transaction: Database, purpose: CodePurpose, { userId, email }: User): Promise<string> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const state = {
      codeHmac: this.signer.sign('code', purpose, email, code),
      attemptCount: 0,
      expiresAt: addSeconds(this.clock.getCurrentDate(), CODE_LIFETIME_MINUTES * MINUTE_SECONDS),
    };
    await transaction
      .insertInto('codes')
      .values({ userId, purpose, ...state })
      .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(state))
      .execute();
    return code;
  }

  /** Counts the attempt before the comparison, in one statement, so that parallel guesses gain nothing. */
  async matchCode(purpose: CodePurpose, email: string, code: string): Promise<MatchedCode> {
    const storedCode = await this.database
      .updateTable('codes')
      .from('users')
      .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
      .whereRef('users.id', '=', 'codes.userId')
      .where('users.email', '=', email)
      .where('purpose', '=', purpose)
      .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
      .where('expiresAt', '>', this.clock.getCurrentDate())
      .returning(['userId', 'codeHmac'])
      .executeTakeFirst();
    const codeHmac = this.signer.sign('code', purpose, email, code);
    if (!storedCode || !areSignaturesEqual(storedCode.codeHmac, codeHmac)) throw createInvalidCodeError();
    return storedCode;
  }

  /** Deletes all the user's codes. Throws `invalid_code` if a parallel request redeemed this one first. */
  async redeemCode(transaction: Database, { userId, codeHmac }: MatchedCode): Promise<void> {
    const deletedCodes = await transaction
      .deleteFrom('codes')
      .where('userId', '=', userId)
      .returning('codeHmac')
      .execute();
    if (!deletedCodes.some((code) => code.codeHmac === codeHmac)) throw createInvalidCodeError();
  }
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is wrong, expired or already used');
}
