import type { Services } from '../../mobile/src/services/services';
import type { DevSettingsStore } from './devSettings';

export type DevEnvironment = {
  services: Services;
  settingsStore: DevSettingsStore;
  /** Calls `listener` when the dev panel should open. Returns the function that unsubscribes. */
  subscribeToPanelRequests(listener: () => void): () => void;
};
