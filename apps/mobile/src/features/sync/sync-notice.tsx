import { BATCH_LIMITS } from '@lotto/core/records';
import type { ReactElement } from 'react';
import { Notice } from '@/ui';
import { useStanding } from './standing';

/** For the top of a list. It shows only during a long download, or when changes are not backed up. */
export function SyncNotice(): ReactElement | null {
  const { name, icon, tone, title, message, state } = useStanding();
  const downloading = state.received >= BATCH_LIMITS.records;
  const stuck = tone === 'warning' && (name !== 'failed' || state.waiting > 0);
  return downloading || stuck ? <Notice icon={icon} tone={tone} title={title} message={message} /> : null;
}
