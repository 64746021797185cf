import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../domain/apiError.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/durations.js';
import type { LoginState, RepositorySet } from '../repositories/types.js';
import type { Locale } from '../validations/account.schemas.js';
import type { LoginCodeRequest, VerifyRequest } from '../validations/auth.schemas.js';
import type { ServiceContext } from './context.js';
import { createLoginMail } from './loginMail.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;
const MAX_HOURLY_SENDS = 10;
const MAX_DAILY_SENDS = 20;
const MAX_DAILY_FAILURES = 20;

function hashLoginCode(context: ServiceContext, email: string, code: string): string {
  return createHmac('sha256', context.secretKey)
    .update(`login-code:${email}:${code}`)
    .digest('hex');
}

function createInitialState({ email, locale }: LoginCodeRequest, now: Date): LoginState {
  return {
    email,
    locale,
    codeHash: null,
    codeExpiresAt: now,
    codeAttemptCount: 0,
    hourEndsAt: now,
    hourlySendCount: 0,
    dayEndsAt: now,
    dailySendCount: 0,
    dailyFailureCount: 0,
  };
}

function resetElapsedWindows(state: LoginState, now: Date): LoginState {
  return {
    ...state,
    ...(state.hourEndsAt <= now && {
      hourEndsAt: new Date(now.getTime() + HOUR_MS),
      hourlySendCount: 0,
    }),
    ...(state.dayEndsAt <= now && {
      dayEndsAt: new Date(now.getTime() + DAY_MS),
      dailySendCount: 0,
      dailyFailureCount: 0,
    }),
  };
}

async function incrementSendCounts(
  context: ServiceContext,
  request: LoginCodeRequest,
): Promise<void> {
  const now = context.clock.now();
  await context.repositories.runInTransaction(async ({ loginStates }) => {
    const storedState = await loginStates.lockOrCreate(createInitialState(request, now));
    const state = resetElapsedWindows(storedState, now);
    if (state.hourlySendCount >= MAX_HOURLY_SENDS || state.dailySendCount >= MAX_DAILY_SENDS) {
      throw new ApiError('rate_limited', 'Login code send limit reached for this email');
    }
    await loginStates.update(request.email, {
      ...state,
      hourlySendCount: state.hourlySendCount + 1,
      dailySendCount: state.dailySendCount + 1,
    });
  });
}

/** Keeps retries during a mail outage from using up the send limit. */
async function decrementSendCounts(context: ServiceContext, email: string): Promise<void> {
  await context.repositories.runInTransaction(async ({ loginStates }) => {
    const state = await loginStates.lockByEmail(email);
    if (!state) return;
    await loginStates.update(email, {
      hourlySendCount: Math.max(0, state.hourlySendCount - 1),
      dailySendCount: Math.max(0, state.dailySendCount - 1),
    });
  });
}

/** Stores the code after the mail is accepted, so that a refused mail keeps the previous code valid. */
export async function sendLoginCode(
  context: ServiceContext,
  request: LoginCodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await incrementSendCounts(context, request);
  try {
    await context.mailer.sendMail(createLoginMail(request.email, request.locale, code));
  } catch (error) {
    // The message of an SMTP error can quote the recipient, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    context.logger.error({ errorCode, responseCode }, 'Login mail was not accepted');
    await decrementSendCounts(context, request.email);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the login mail');
  }
  await context.repositories.loginStates.update(request.email, {
    locale: request.locale,
    codeHash: hashLoginCode(context, request.email, code),
    codeExpiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_MS),
    codeAttemptCount: 0,
  });
}

/**
 * Invalidates a matching code and returns the locale that it was requested in. A wrong code returns
 * undefined instead of throwing, so that the transaction commits the attempt.
 */
export async function consumeLoginCode(
  context: ServiceContext,
  { loginStates }: RepositorySet,
  { email, code }: VerifyRequest,
): Promise<Locale | undefined> {
  const storedState = await loginStates.lockByEmail(email);
  if (!storedState) return undefined;

  const now = context.clock.now();
  const state = resetElapsedWindows(storedState, now);
  if (state.dailyFailureCount >= MAX_DAILY_FAILURES) {
    throw new ApiError('rate_limited', 'Daily limit of wrong login codes reached for this email');
  }
  if (
    !state.codeHash ||
    state.codeExpiresAt <= now ||
    state.codeAttemptCount >= MAX_CODE_ATTEMPTS
  ) {
    return undefined;
  }

  const receivedHash = hashLoginCode(context, email, code);
  if (timingSafeEqual(Buffer.from(receivedHash), Buffer.from(state.codeHash))) {
    await loginStates.update(email, { codeHash: null });
    return state.locale;
  }
  await loginStates.update(email, {
    ...state,
    codeAttemptCount: state.codeAttemptCount + 1,
    dailyFailureCount: state.dailyFailureCount + 1,
  });
  return undefined;
}
