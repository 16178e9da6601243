import { router } from 'expo-router';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/ui';
import { useEditing } from './editing';
import { doubtPlace } from './marks';
import { useText } from './strings';

export function ReviewNotice(): ReactElement {
  const { form, review } = useEditing();
  const t = useText();
  const count = new Set(review?.doubts.map((doubt) => doubtPlace(doubt, form))).size;
  const ask = count > 0 ? t('reviewMarked', { count }) : t('reviewAll');
  if (!review?.tip) return <Notice icon={ScanEye} message={ask} />;
  return (
    <Notice icon={ScanEye} message={`${ask} ${t(review.tip)}`}>
      <Button compact variant="quiet" label={t('retake')} onPress={() => router.dismissTo('/scan')} />
    </Notice>
  );
}
