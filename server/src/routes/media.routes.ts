import { deleteAvatar, readAvatar, replaceAvatar } from '../services/avatar.service.js';
import {
  binarySchema,
  mediaParamsSchema,
  mediaResponseSchema,
  mediaUploadSchema,
} from '../validations/media.schemas.js';
import { definePublicRoute, defineRoute } from './defineRoute.js';

export const mediaRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/media',
      operationId: 'uploadAvatar',
      summary: 'Store an image as the avatar of the account, deleting the previous one',
      body: mediaUploadSchema,
      bodyMediaType: 'multipart/form-data',
      maxBodyBytes: 5 * 1024 * 1024,
      response: mediaResponseSchema,
      errorCodes: ['invalid_image'],
    },
    ({ context, caller, body }) => replaceAvatar(context, caller.account.id, body.file),
  ),
  definePublicRoute(
    {
      method: 'get',
      path: '/media/{id}',
      operationId: 'getAvatar',
      summary: 'Read an avatar by its unguessable id',
      params: mediaParamsSchema,
      response: binarySchema,
      responseMediaType: 'image/jpeg',
      responseHeaders: {
        'Cache-Control': 'private, max-age=31536000, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      },
      errorCodes: ['not_found'],
    },
    ({ context, params }) => readAvatar(context, params.id),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/account/avatar',
      operationId: 'deleteAvatar',
      summary: 'Delete the avatar of the account, if it has one',
    },
    ({ context, caller }) => deleteAvatar(context, caller.account.id),
  ),
];
