import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, radius, Sheet, space, Touchable, useTheme } from '@/ui';
import { FramedPhoto, type FramedPhotoProps } from './photos/framed-photo';
import { ZoomView } from './photos/zoom-view';
import { useText } from './strings';

/** A photo or a crop of it. A tap opens the whole photo to zoom into. */
export function TicketPhoto(props: FramedPhotoProps): ReactElement {
  const t = useText();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable label={t('enlarge')} onPress={() => setOpen(true)} style={{ alignSelf: 'stretch' }}>
        <FramedPhoto {...props} />
        <View
          style={{
            position: 'absolute',
            right: space.xxs,
            bottom: space.xxs,
            padding: space.xxs,
            borderRadius: radius.round,
            backgroundColor: colors.surface,
          }}
        >
          <Icon icon={ZoomIn} size={14} />
        </View>
      </Touchable>
      <Sheet title={t('photo')} open={open} onClose={() => setOpen(false)}>
        <ZoomView>
          <FramedPhoto photoId={props.photoId} rotation={props.rotation} maxHeight={height * 0.68} />
        </ZoomView>
      </Sheet>
    </>
  );
}
