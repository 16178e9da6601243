import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { Button, Notice } from '@/ui';
import { useText } from '../strings';

export function LoadFailed({ onRetry }: { onRetry: () => void }): ReactElement {
  const [t, common] = [useText(), useCommonText()];
  return (
    <Notice tone="warning" icon={CloudOff} title={t('loadFailed')} message={t('loadFailedDetail')}>
      <Button compact variant="secondary" label={common('retry')} onPress={onRetry} />
    </Notice>
  );
}
