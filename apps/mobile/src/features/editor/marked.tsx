import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TicketPhoto } from '@/features/scanner';
import { Icon, Row, radius, space, Text, useTheme } from '@/ui';
import { useEditing } from './editing';
import { doubtPlace, type Place } from './marks';
import { useText } from './strings';

const CROP_HEIGHT = 140;

/** Wraps a control. If the scan was unsure of it, says why beside that part of the photo. */
export function Marked({ place, children }: { place: Place; children?: ReactNode }): ReactElement | null {
  const { form, review, anchors } = useEditing();
  const { colors } = useTheme();
  const t = useText();
  const doubts = review?.doubts.filter((doubt) => doubtPlace(doubt, form) === place) ?? [];
  if (!children && doubts.length === 0) return null;

  const area = doubts.find((doubt) => doubt.area)?.area;
  const reasons = new Set(
    doubts.map(({ cause, raw }) => (raw ? t('readAs', { cause: t(cause), raw }) : t(cause))),
  );
  const frame = {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.warningSoft,
  };
  return (
    <View
      collapsable={false}
      ref={(view) => void (view ? anchors.set(place, view) : anchors.delete(place))}
      style={[{ gap: space.sm }, doubts.length > 0 && frame]}
    >
      {[...reasons].map((reason) => (
        <Row key={reason} gap="xs" align="flex-start">
          <Icon icon={ScanEye} size={18} tone="warning" />
          <Text variant="label" tone="warning">
            {reason}
          </Text>
        </Row>
      ))}
      {review && doubts.length > 0 && (
        <TicketPhoto
          photoId={review.photoId}
          rotation={review.rotation}
          area={area}
          maxHeight={CROP_HEIGHT}
        />
      )}
      {children}
    </View>
  );
}
