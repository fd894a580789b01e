import type { ReactElement } from 'react';
import { Banner } from './Banner';
import { useAnnouncement } from './use-announcement';

/** Why a save or a request failed. It draws nothing without a message. */
export function ErrorNotice({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Banner tone="warning" message={message} /> : null;
}
