import {
  createHouse,
  leaveHouse,
  regenerateJoinCode,
  removeMemberAsOwner,
  updateHouse,
} from '../services/house.service.js';
import { joinHouse } from '../services/houseJoin.service.js';
import {
  houseCreationSchema,
  houseParamsSchema,
  houseSchema,
  houseUpdateSchema,
  joinRequestSchema,
  memberParamsSchema,
  memberRemovalQuerySchema,
} from '../validations/house.schemas.js';
import { defineRoute } from './defineRoute.js';

export const houseRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/houses',
      operationId: 'createHouse',
      summary: 'Create a house that the caller owns',
      body: houseCreationSchema,
      response: houseSchema,
      errorCodes: ['already_in_house'],
    },
    ({ context, caller, body }) => createHouse(context, caller.account.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/houses/join',
      operationId: 'joinHouse',
      summary: 'Join the house that has the join code',
      body: joinRequestSchema,
      response: houseSchema,
      errorCodes: ['invalid_code', 'already_in_house', 'house_full'],
    },
    ({ context, caller, body }) => joinHouse(context, caller.account.id, body.joinCode),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/houses/{houseId}',
      operationId: 'updateHouse',
      summary: 'Update the name or currency of the house',
      params: houseParamsSchema,
      body: houseUpdateSchema,
      response: houseSchema,
      errorCodes: ['not_found'],
    },
    ({ context, caller, params: { houseId }, body }) =>
      updateHouse(context, { houseId, accountId: caller.account.id }, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/houses/{houseId}/join-code',
      operationId: 'regenerateJoinCode',
      summary: 'Replace the join code of the house',
      params: houseParamsSchema,
      response: houseSchema,
      errorCodes: ['not_found'],
    },
    ({ context, caller, params: { houseId } }) =>
      regenerateJoinCode(context, { houseId, accountId: caller.account.id }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/houses/{houseId}/leave',
      operationId: 'leaveHouse',
      summary: 'Leave the house',
      params: houseParamsSchema,
      query: memberRemovalQuerySchema,
      errorCodes: ['not_found'],
    },
    ({ context, caller, params: { houseId }, query }) =>
      leaveHouse(context, { houseId, accountId: caller.account.id }, query.utcOffsetMinutes),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/houses/{houseId}/members/{memberId}',
      operationId: 'removeHouseMember',
      summary: 'Remove a member, as the owner, and replace the join code',
      params: memberParamsSchema,
      query: memberRemovalQuerySchema,
      errorCodes: ['forbidden', 'not_found'],
    },
    ({ context, caller, params: { houseId, memberId }, query }) =>
      removeMemberAsOwner(
        context,
        { houseId, accountId: caller.account.id },
        memberId,
        query.utcOffsetMinutes,
      ),
  ),
];
