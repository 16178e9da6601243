import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row, space, useTextStyle, useTheme } from '@/ui';

/** Room for seven numbers at the default text size. */
const FIELD_WIDTH = 196;

/** A labelled field with icon buttons beside its box, or under it where they would crowd out the numbers. */
export function RowWithButtons({ field, children }: { field: ReactNode; children: ReactNode }): ReactElement {
  const labelHeight = useTextStyle('label').lineHeight ?? 0;
  const { textScale } = useTheme();
  return (
    <Row wrap gap="xxs" align="flex-start" justify="flex-end">
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: FIELD_WIDTH * textScale }}>{field}</View>
      <View
        style={{ flexDirection: 'row', marginTop: textScale > 1.3 ? 0 : labelHeight + space.xs + space.xxs }}
      >
        {children}
      </View>
    </Row>
  );
}
