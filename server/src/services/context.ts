import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { AccountAccess, Repositories } from '../repositories/types.js';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export interface ServiceContext {
  repositories: Repositories;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  /** Signs tokens and hashes login codes. */
  secretKey: KeyObject;
}

/** The authenticated account, with the revisions of its scopes when the request arrived. */
export interface Caller extends Pick<AccountAccess, 'account' | 'scopes'> {
  sessionId: string;
}
