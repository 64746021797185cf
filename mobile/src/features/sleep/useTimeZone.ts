import { useServices } from '../../services/ServicesContext';

/** The device's IANA zone. It is read on each render, because travel changes it. */
export function useTimeZone(): string {
  return useServices().localization.getSettings().timeZone;
}
