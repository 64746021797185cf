import { syncRecords } from '../services/sync.service.js';
import { syncRequestSchema, syncResponseSchema } from '../validations/sync.schemas.js';
import { defineRoute } from './defineRoute.js';

export const syncRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/sync',
      operationId: 'syncRecords',
      summary: 'Push changes and pull the records after the cursors',
      body: syncRequestSchema,
      maxBodyBytes: 2 * 1024 * 1024,
      response: syncResponseSchema,
    },
    ({ context, caller, body }) => syncRecords(context, caller, body),
  ),
];
