import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { ApiError } from '../domain/apiError.js';
import { DAY_MS } from '../domain/durations.js';
import type { AuthSession } from '../repositories/types.js';
import type {
  RefreshResponse,
  VerifyRequest,
  VerifyResponse,
} from '../validations/auth.schemas.js';
import { createAccountDeletedError, findOrCreateAccount } from './account.service.js';
import type { Caller, ServiceContext } from './context.js';
import { consumeLoginCode } from './loginCode.service.js';

const TOKEN_LIFETIME_MS = 180 * DAY_MS;

const claimsSchema = z.object({ sub: z.uuid(), sid: z.uuid() });

function convertToEpochSeconds(date: Date): number {
  return Math.floor(date.getTime() / 1000);
}

function calculateExpiry({ clock }: ServiceContext): Date {
  return new Date(clock.now().getTime() + TOKEN_LIFETIME_MS);
}

function signToken({ clock, secretKey }: ServiceContext, session: AuthSession): string {
  const claims = {
    sub: session.accountId,
    sid: session.id,
    iat: convertToEpochSeconds(clock.now()),
    exp: convertToEpochSeconds(session.expiresAt),
  };
  return jwt.sign(claims, secretKey, { algorithm: 'HS256' });
}

function verifyToken(
  { clock, secretKey }: ServiceContext,
  token: string,
): z.infer<typeof claimsSchema> {
  try {
    const clockTimestamp = convertToEpochSeconds(clock.now());
    return claimsSchema.parse(
      jwt.verify(token, secretKey, { algorithms: ['HS256'], clockTimestamp }),
    );
  } catch {
    throw new ApiError('unauthorized', 'Bearer token is missing, invalid or expired');
  }
}

export async function authenticateToken(context: ServiceContext, token: string): Promise<Caller> {
  const { sub: accountId, sid: sessionId } = verifyToken(context, token);
  const access = await context.repositories.sessions.findAccess(accountId, sessionId);
  if (!access) throw createAccountDeletedError(accountId);
  if (!access.hasSession) throw new ApiError('unauthorized', 'Bearer token is revoked');
  return { account: access.account, scopes: access.scopes, sessionId };
}

export async function createSession(
  context: ServiceContext,
  request: VerifyRequest,
): Promise<VerifyResponse> {
  const response = await context.repositories.runInTransaction(async (transaction) => {
    const locale = await consumeLoginCode(context, transaction, request);
    if (!locale) return undefined;
    const account = await findOrCreateAccount(
      transaction,
      { email: request.email, locale },
      context.clock.now(),
    );
    const session = {
      id: randomUUID(),
      accountId: account.id,
      expiresAt: calculateExpiry(context),
    };
    await transaction.sessions.create(session);
    return { token: signToken(context, session), account };
  });
  if (!response) throw new ApiError('invalid_code', 'Login code is wrong, used or expired');
  return response;
}

export async function refreshSession(
  context: ServiceContext,
  caller: Caller,
): Promise<RefreshResponse> {
  const session = {
    id: caller.sessionId,
    accountId: caller.account.id,
    expiresAt: calculateExpiry(context),
  };
  await context.repositories.sessions.updateExpiry(session.id, session.expiresAt);
  return { token: signToken(context, session) };
}

export async function revokeSession(context: ServiceContext, caller: Caller): Promise<void> {
  await context.repositories.sessions.delete(caller.sessionId);
}
