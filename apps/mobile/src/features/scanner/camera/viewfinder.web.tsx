import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { GRID, SAMPLE_INTERVAL_MS } from './frame-hints';
import type { ViewfinderProps } from './viewfinder-type';

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | undefined = undefined;

// expo-camera cannot ask for a resolution, and small print is unreadable at its 640 by 480.
const CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } },
};

function drawFrame(
  video: HTMLVideoElement,
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const pen = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.drawImage(video, 0, 0, width, height);
  return pen;
}

function sampleBrightness(video: HTMLVideoElement): number[] {
  const { data } = drawFrame(video, GRID, GRID).getImageData(0, 0, GRID, GRID);
  // Green alone is close enough to brightness.
  return [...data.filter((_, at) => at % 4 === 1)];
}

export function Viewfinder({ ref, torch, onState, onFrame }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const hasTorch = track !== undefined && 'torch' in (track.getCapabilities?.() ?? {});

  useImperativeHandle(ref, () => ({
    async capture() {
      const source = video.current as HTMLVideoElement;
      const { canvas } = drawFrame(source, source.videoWidth, source.videoHeight);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.97 }));
    },
  }));

  useEffect(() => {
    let mounted = true;
    const opening = (async () => navigator.mediaDevices.getUserMedia(CAMERA))();
    opening.then(
      (stream) => {
        if (!mounted || !video.current) return;
        video.current.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
      },
      (error: Error) => mounted && onState(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      mounted = false;
      opening.then((stream) => stream.getVideoTracks()[0]?.stop()).catch(() => {});
    };
  }, [onState]);

  useEffect(() => {
    if (hasTorch)
      track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, hasTorch, torch]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (video.current && video.current.currentTime > 0) onFrame(sampleBrightness(video.current));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [onFrame]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      tabIndex={-1}
      onPlaying={() => onState('live', hasTorch)}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
