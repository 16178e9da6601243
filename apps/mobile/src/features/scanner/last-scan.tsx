import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { tickets } from '@/data';
import { VerdictRow } from '@/features/vault/verdict-row';
import { Button, Column } from '@/ui';
import { arrivingAtom } from './queue/actions';
import { jobsAtom } from './queue/job-store';
import { lastScanAtom } from './queue/runner';
import { ScanJobCard } from './scan-job-card';
import { scanSample } from './sources';
import { useText } from './strings';

/** How the latest scan ended, so that its verdict shows without leaving the camera. */
export function LastScan(): ReactElement | null {
  const t = useText();
  const jobs = useAtomValue(jobsAtom);
  const last = useAtomValue(lastScanAtom);
  const arriving = useAtomValue(arrivingAtom);
  const isNewcomer = tickets.useList()?.length === 0 && jobs.length + arriving === 0;
  if (isNewcomer)
    return (
      <Button
        compact
        variant="secondary"
        label={t('trySample')}
        onPress={scanSample}
        style={{ alignSelf: 'center' }}
      />
    );
  // A refusal is told by the hint, and its card waits in the Vault.
  const job = jobs.find(
    ({ id, state }) => id === last?.jobId && state !== 'notATicket' && state !== 'reading',
  );
  return (
    <Column>
      {job && <ScanJobCard job={job} />}
      {last?.ticketIds.map((id) => (
        <VerdictRow key={id} ticketId={id} />
      ))}
    </Column>
  );
}
