import type { Ref } from 'react';

export type CameraState = 'starting' | 'live' | 'denied' | 'unavailable';

export interface CameraHandle {
  /** Resolves to the photo's address. The viewfinder never pauses for it. */
  capture(): Promise<string>;
}

/** Mounting it asks for permission and starts the camera. */
export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  torch: boolean;
  onState: (state: CameraState, hasTorch?: boolean) => void;
  onFrame: (brightnessSamples: number[]) => void;
}
