import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tickets, useOnline } from '@/data';
import { useCommonText } from '@/i18n';
import { Button, Card, Column, IconButton, Notice, Row, Shimmer, showToast, Text } from '@/ui';
import { FramedPhoto } from './photos/framed-photo';
import { dismissScan, retryScan } from './queue/actions';
import type { ScanJob } from './queue/scan-job';
import { useText } from './strings';

const PLACEHOLDER_BALLS = [1, 2, 3, 4, 5, 6];

function reportFailure(): void {
  showToast(useText.now('storage'));
}

function DuplicateNotice({ job }: { job: ScanJob & { state: 'duplicate' } }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const removeCopy = async (): Promise<void> => {
    const undos = await Promise.all(job.ticketIds.map((id) => tickets.remove(id)));
    await dismissScan(job);
    showToast(t('copyRemoved'), {
      label: common('undo'),
      onPress: () => void Promise.all(undos.map((undo) => undo())).catch(reportFailure),
    });
  };
  return (
    <Notice title={t('duplicateTitle')} message={t('duplicate')}>
      <Button
        compact
        variant="secondary"
        label={t('removeCopy')}
        onPress={() => removeCopy().catch(reportFailure)}
      />
      <Button
        compact
        variant="quiet"
        label={t('keepBoth')}
        onPress={() => dismissScan(job).catch(reportFailure)}
      />
    </Notice>
  );
}

function useStatusText(job: Exclude<ScanJob, { state: 'duplicate' }>): { title: string; detail?: string } {
  const t = useText();
  const online = useOnline();
  if (job.state === 'failed') return { title: t('failedTitle'), detail: t(job.failure) };
  if (job.state === 'notATicket') return { title: t('notATicket'), detail: t(job.refusal ?? 'noTicketSeen') };
  if (job.state === 'reading' || (online && !job.waitingFor)) return { title: t('reading') };
  return {
    title: t('pending'),
    detail: t(job.waitingFor === 'backend' || (online && job.waitingFor) ? job.waitingFor : 'offline'),
  };
}

function PhotoCard({ job }: { job: Exclude<ScanJob, { state: 'duplicate' }> }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { title, detail } = useStatusText(job);
  const dismiss = async (): Promise<void> => {
    const undo = await dismissScan(job);
    showToast(t('removed'), { label: common('undo'), onPress: () => void undo().catch(reportFailure) });
  };
  return (
    <Card role="group" aria-label={title} aria-busy={!detail}>
      <Row gap="md" align="flex-start">
        <View style={{ width: 52 }}>
          <FramedPhoto photoId={job.id} maxHeight={68} />
        </View>
        <Column grow gap={detail ? 'xxs' : 'md'}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : (
            <Row gap="xs" wrap>
              {PLACEHOLDER_BALLS.map((ball) => (
                <Shimmer key={ball} round width={28} height={28} />
              ))}
            </Row>
          )}
        </Column>
        {detail && (
          <IconButton
            icon={X}
            label={t('remove')}
            onPress={() => dismiss().catch(reportFailure)}
            style={{ margin: -10 }}
          />
        )}
      </Row>
      {detail && (
        <Row wrap>
          {job.state === 'failed' && (
            <Button
              compact
              variant="secondary"
              label={common('retry')}
              onPress={() => retryScan(job).catch(reportFailure)}
            />
          )}
          <Button
            compact
            variant="secondary"
            label={t('enterManually')}
            onPress={() => router.push(`/editor?photo=${job.id}`)}
          />
        </Row>
      )}
    </Card>
  );
}

/** A scan that is under way, or that needs the player. */
export function ScanJobCard({ job }: { job: ScanJob }): ReactElement {
  return job.state === 'duplicate' ? <DuplicateNotice job={job} /> : <PhotoCard job={job} />;
}
