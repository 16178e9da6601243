import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { announce, Card, Divider, ListRow, Notice, Section, space } from '@/ui';
import { describeFailure, eraseDevice, exportBackup, exportTickets, importBackup } from './actions';
import { useText } from './strings';

const ROWS = [
  { name: 'exportBackup', icon: Download, action: exportBackup },
  { name: 'importBackup', icon: Upload, action: importBackup },
  { name: 'exportTickets', icon: Sheet, action: exportTickets },
  { name: 'eraseDevice', icon: Trash, action: eraseDevice },
] as const;

type BackupRow = (typeof ROWS)[number];

export function BackupSection(): ReactElement {
  const t = useText();
  const [busy, setBusy] = useState<BackupRow>();
  const [outcome, setOutcome] = useState<{ row: BackupRow; tone: 'info' | 'danger'; message: string }>();

  const run = async (row: BackupRow): Promise<void> => {
    if (busy) return;
    setBusy(row);
    setOutcome(undefined);
    try {
      const message = await row.action();
      if (!message) return;
      setOutcome({ row, tone: 'info', message });
      announce(message);
    } catch (error) {
      setOutcome({ row, tone: 'danger', message: describeFailure(error) });
    } finally {
      setBusy(undefined);
    }
  };

  return (
    <Section title={t('title')}>
      <Card flush>
        {ROWS.map((row, position) => (
          <Fragment key={row.name}>
            {position > 0 && <Divider />}
            <ListRow
              icon={row.icon}
              label={t(row.name)}
              detail={t(busy === row ? 'working' : `${row.name}Detail`)}
              danger={row.action === eraseDevice}
              onPress={() => run(row)}
            />
            {outcome?.row === row && (
              <View style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
                <Notice tone={outcome.tone} message={outcome.message} />
              </View>
            )}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
