import type { PhotoArea } from '@lotto/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';
import { radius, useTheme } from '@/ui';
import { useText } from '../strings';
import { frameArea } from './framing';
import { photoStore } from './photo-store';
import type { PhotoSize } from './photo-store-type';

export interface FramedPhotoProps {
  photoId: string;
  /** The part to show; by default, all of it. */
  area?: PhotoArea;
  rotation?: number;
  /** It fills its parent's width, and is no taller than this. */
  maxHeight?: number;
}

async function loadPhoto(photoId: string): Promise<(PhotoSize & { uri: string }) | null> {
  const uri = await photoStore.uri(photoId);
  if (!uri) return null;
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
  );
}

export function FramedPhoto({
  photoId,
  area,
  rotation = 0,
  maxHeight = 320,
}: FramedPhotoProps): ReactElement {
  const t = useText();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { data: photo } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: () => loadPhoto(photoId),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const framing =
    photo && width > 0 ? frameArea(photo, area, rotation, { width, height: maxHeight }) : undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={t(area ? 'photoPart' : 'photo')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{
        alignSelf: 'stretch',
        height: framing?.height ?? Math.min(maxHeight, 64),
        overflow: 'hidden',
        borderRadius: radius.sm,
        backgroundColor: colors.sunken,
      }}
    >
      {photo && framing && (
        <Image
          aria-hidden
          source={{ uri: photo.uri }}
          style={{ position: 'absolute', ...framing.image, transform: [{ rotate: `${rotation}deg` }] }}
        />
      )}
    </View>
  );
}
