import type { Generated } from 'kysely';

export type CodePurpose = 'verify' | 'reset';

/** The schema after every migration. Column names are snake_case in PostgreSQL. */
export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    isConfirmed: Generated<boolean>;
    signedUpAt: Date;
    /** The sum of `files.sizeBytes`. */
    usedBytes: Generated<number>;
    /** The number of rows in `files`, tombstones included. */
    fileCount: Generated<number>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    refreshCounter: Generated<number>;
    refreshedAt: Date;
  };
  codes: {
    userId: string;
    purpose: CodePurpose;
    codeHmac: string;
    attemptCount: number;
    expiresAt: Date;
  };
  rateLimits: {
    key: string;
    count: number;
    expiresAt: Date;
  };
  files: {
    userId: string;
    key: string;
    etag: string;
    sizeBytes: number;
    updatedAt: Date;
    /** Null for a tombstone. */
    contentId: string | null;
  };
  fileChunks: {
    contentId: string;
    chunkIndex: number;
    userId: string;
    data: Buffer;
    createdAt: Date;
  };
}
