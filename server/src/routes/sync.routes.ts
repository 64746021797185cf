import { serializeSyncResult } from '../domain/syncSerialization.js';
import { syncRecords } from '../services/sync.service.js';
import { syncRequestSchema, syncResponseSchema } from '../validations/sync.schemas.js';
import { defineRoute, SerializedJson } from './defineRoute.js';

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
    async ({ context, caller, body }) => {
      const result = await syncRecords(context, caller, body);
      return new SerializedJson(serializeSyncResult(result));
    },
  ),
];
