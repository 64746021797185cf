import { sendLoginCode } from '../services/loginCode.service.js';
import { createSession, refreshSession, revokeSession } from '../services/session.service.js';
import {
  loginCodeRequestSchema,
  refreshResponseSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '../validations/auth.schemas.js';
import { definePublicRoute, defineRoute } from './defineRoute.js';

export const authRoutes = [
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/code',
      operationId: 'sendLoginCode',
      summary: 'Email a 6-digit login code',
      body: loginCodeRequestSchema,
      errorCodes: ['mail_unavailable'],
      hasIpLimit: true,
    },
    ({ context, body }) => sendLoginCode(context, body),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifyLoginCode',
      summary: 'Exchange a login code for a token, creating the account on first use',
      body: verifyRequestSchema,
      response: verifyResponseSchema,
      errorCodes: ['invalid_code'],
      hasIpLimit: true,
    },
    ({ context, body }) => createSession(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/refresh',
      operationId: 'refreshToken',
      summary: 'Issue another token for the session; earlier tokens stay valid',
      response: refreshResponseSchema,
    },
    ({ context, caller }) => refreshSession(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'revokeSession',
      summary: 'Revoke every token of the session',
    },
    ({ context, caller }) => revokeSession(context, caller),
  ),
];
