import { deleteAccount, updateAccount } from '../services/account.service.js';
import { accountSchema, accountUpdateSchema } from '../validations/account.schemas.js';
import { memberRemovalQuerySchema } from '../validations/house.schemas.js';
import { defineRoute } from './defineRoute.js';

export const accountRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/account',
      operationId: 'getAccount',
      summary: 'Read the account',
      response: accountSchema,
    },
    async ({ caller }) => caller.account,
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/account',
      operationId: 'updateAccount',
      summary: 'Update the given fields of the account',
      body: accountUpdateSchema,
      response: accountSchema,
    },
    ({ context, caller, body }) => updateAccount(context, caller.account.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/account',
      operationId: 'deleteAccount',
      summary: 'Delete the account with its data, and leave its house',
      query: memberRemovalQuerySchema,
    },
    ({ context, caller, query }) => deleteAccount(context, caller.account, query.utcOffsetMinutes),
  ),
];
