import { checkHealth } from '../services/health.service.js';
import { healthResponseSchema } from '../validations/health.schemas.js';
import { definePublicRoute } from './defineRoute.js';

export const healthRoutes = [
  definePublicRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'checkHealth',
      summary: 'Check the database connection',
      response: healthResponseSchema,
    },
    ({ context }) => checkHealth(context),
  ),
];
