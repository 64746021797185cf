import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';

/** Shows and announces the outcome of a purchase or restore that granted no entitlement. */
export function TransactionNotice({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Notice message={message} /> : null;
}
