import type { PhotoArea } from '@lotto/core';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { TicketPhoto } from '@/features/scanner';
import {
  COLUMN_WIDTH,
  Icon,
  IconButton,
  Row,
  radius,
  Segments,
  Sheet,
  space,
  Touchable,
  useTheme,
} from '@/ui';
import { useText } from './strings';

const MOST_ZOOM = 4;

interface PhotoProps {
  photoId: string;
  rotation?: number;
  area?: PhotoArea;
}

export function PhotoSheet({ area, onClose, ...photo }: PhotoProps & { onClose: () => void }): ReactElement {
  const t = useText();
  const window = useWindowDimensions();
  const [view, setView] = useState<'thisPart' | 'wholeTicket'>(area ? 'thisPart' : 'wholeTicket');
  const [zoom, setZoom] = useState(area ? 2 : 1);
  const width = (Math.min(window.width, COLUMN_WIDTH) - 2 * space.lg - 2) * zoom;
  const controls = (
    <Row justify="center" gap="xl">
      <IconButton
        icon={ZoomOut}
        label={t('zoomOut')}
        disabled={zoom === 1}
        onPress={() => setZoom(zoom - 1)}
      />
      <IconButton
        icon={ZoomIn}
        label={t('zoomIn')}
        disabled={zoom === MOST_ZOOM}
        onPress={() => setZoom(zoom + 1)}
      />
    </Row>
  );
  return (
    <Sheet open title={t('photo')} onClose={onClose} footer={controls}>
      {area && (
        <Segments
          label={t('photoView')}
          options={(['thisPart', 'wholeTicket'] as const).map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={(next) => {
            setView(next);
            setZoom(1);
          }}
        />
      )}
      <ScrollView horizontal tabIndex={0} maximumZoomScale={MOST_ZOOM}>
        <View style={{ width }}>
          <TicketPhoto
            {...photo}
            area={view === 'thisPart' ? area : undefined}
            maxHeight={window.height * 0.7 * zoom}
          />
        </View>
      </ScrollView>
    </Sheet>
  );
}

/** The photo, or a part of it, which opens larger when tapped. */
export function ZoomablePhoto({ maxHeight, ...photo }: PhotoProps & { maxHeight: number }): ReactElement {
  const [open, setOpen] = useState(false);
  const { colors } = useTheme();
  const t = useText();
  return (
    <>
      <Touchable label={t('enlarge')} onPress={() => setOpen(true)}>
        <Row gap="xs">
          <View style={{ flex: 1 }}>
            <TicketPhoto {...photo} maxHeight={maxHeight} />
          </View>
          <View style={{ padding: space.xs, borderRadius: radius.round, backgroundColor: colors.surface }}>
            <Icon icon={ZoomIn} />
          </View>
        </Row>
      </Touchable>
      {open && <PhotoSheet {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}
