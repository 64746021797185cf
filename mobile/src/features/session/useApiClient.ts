import { useMemo } from 'react';
import { createApiClient, type ApiClient } from '../../api/client';
import { TOKEN_STORAGE_KEY } from '../../api/token';
import { useServices } from '../../services/ServicesContext';

export function useApiClient(): ApiClient {
  const { network, secureStorage } = useServices();
  return useMemo(
    () => createApiClient(network, () => secureStorage.getItem(TOKEN_STORAGE_KEY)),
    [network, secureStorage],
  );
}
