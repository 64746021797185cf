import { useSyncPolling } from '../session/useSync';

const POLL_INTERVAL_MS = 3000;

/** A component of its own, so that a poll does not render the screen again. */
export function HouseSyncPoller(): null {
  useSyncPolling(POLL_INTERVAL_MS);
  return null;
}
