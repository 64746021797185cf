import noop from 'lodash/noop';
import type { LocalDateTime } from '../../../mobile/src/domain/time/localTime';
import { i18n } from '../../../mobile/src/i18n';
import type { Services } from '../../../mobile/src/services/services';
import type { DevEnvironment } from '../devEnvironment';
import { createPersistedSettingsStore, type DevSettings } from '../devSettings';
import { calculateClockOffset } from '../offsetClock';
import { resolveApiUrl } from '../resolveApiUrl';
import { createBrowserServices } from './createBrowserServices';
import { parseSettingParameters, SETTING_PARAMETER_NAMES } from './urlParameters';

/** `globalThis.dogearDev`, through which end-to-end tests control the preview. */
export type DogearDev = {
  services: Services;
  i18n: typeof i18n;
  /** The clock runs on from `now`, and its subscribers are notified synchronously. */
  setNow(now: LocalDateTime): void;
  updateSettings(changes: Partial<DevSettings>): void;
};

export function createEnvironment(): DevEnvironment {
  const url = new URL(window.location.href);
  const settingsStore = createPersistedSettingsStore(sessionStorage);
  const { updateSettings } = settingsStore;

  // The parameters are consumed, so that a reload neither rewinds the clock nor undoes a change.
  updateSettings(parseSettingParameters(url.searchParams));
  for (const name of SETTING_PARAMETER_NAMES) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);

  const apiUrl = url.searchParams.get('apiUrl') ?? resolveApiUrl(url.hostname);
  const services = createBrowserServices(apiUrl, settingsStore);

  const dogearDev: DogearDev = {
    services,
    i18n,
    setNow: (now) => updateSettings({ clockOffsetMs: calculateClockOffset(now) }),
    updateSettings,
  };
  Object.assign(globalThis, { dogearDev });

  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });

  return {
    services,
    settingsStore,
    subscribeToPanelRequests: (listener) => {
      if (url.searchParams.has('devPanel')) listener();
      return noop;
    },
  };
}
