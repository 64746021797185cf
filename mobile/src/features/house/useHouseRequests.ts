import { getApiErrorCode, sendRequest, type ApiSchemas } from '../../api/client';
import { getUtcOffsetMinutes } from '../../domain/time/localTime';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../session/sessionContext';
import { useApiClient } from '../session/useApiClient';

type HouseRequests = {
  createHouse: (settings: ApiSchemas['HouseCreation']) => Promise<void>;
  joinHouse: (joinCode: string) => Promise<void>;
  updateHouse: (houseId: string, settings: ApiSchemas['HouseUpdate']) => Promise<void>;
  regenerateJoinCode: (houseId: string) => Promise<void>;
  removeMember: (houseId: string, memberId: string) => Promise<void>;
  /** Resolves before the local copy is dropped, so that its screens can close first. */
  leaveHouse: (houseId: string) => Promise<void>;
};

/** The operations that need the server. Each is followed by a sync, which stores its result. */
export function useHouseRequests(): HouseRequests {
  const apiClient = useApiClient();
  const { runSync, requestSync } = useSession();
  const { clock } = useServices();

  async function sendAndSync(startRequest: Parameters<typeof sendRequest>[0]): Promise<void> {
    await sendRequest(startRequest);
    await runSync().catch(requestSync);
  }

  async function leaveHouse(houseId: string): Promise<void> {
    // The server rejects the house changes in the outbox once the membership has ended.
    await runSync();
    const query = { utcOffsetMinutes: getUtcOffsetMinutes(clock.getNow()) };
    try {
      await sendRequest((signal) =>
        apiClient.POST('/houses/{houseId}/leave', { params: { path: { houseId }, query }, signal }),
      );
    } catch (error) {
      if (getApiErrorCode(error) !== 'not_found') throw error;
    }
    runSync().catch(requestSync);
  }

  return {
    createHouse: (body) => sendAndSync((signal) => apiClient.POST('/houses', { body, signal })),
    joinHouse: (joinCode) =>
      sendAndSync((signal) => apiClient.POST('/houses/join', { body: { joinCode }, signal })),
    updateHouse: (houseId, body) =>
      sendAndSync((signal) =>
        apiClient.PATCH('/houses/{houseId}', { params: { path: { houseId } }, body, signal }),
      ),
    regenerateJoinCode: (houseId) =>
      sendAndSync((signal) =>
        apiClient.POST('/houses/{houseId}/join-code', { params: { path: { houseId } }, signal }),
      ),
    removeMember: (houseId, memberId) =>
      sendAndSync((signal) =>
        apiClient.DELETE('/houses/{houseId}/members/{memberId}', {
          params: {
            path: { houseId, memberId },
            query: { utcOffsetMinutes: getUtcOffsetMinutes(clock.getNow()) },
          },
          signal,
        }),
      ),
    leaveHouse,
  };
}
