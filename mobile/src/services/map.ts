import type { ComponentType, ReactElement } from 'react';
import type { Camera } from '../domain/map/camera';
import type { Position, Size } from '../domain/map/projection';

/** The largest size of a marker's content. */
export const MARKER_SIZE: Size = { width: 160, height: 44 };

export type MapMarker = {
  id: string;
  position: Position;
  /** The part of the content that lies on `position`. With `bottom`, it fills the marker's height. */
  anchor: 'center' | 'bottom';
  /** Not interactive: Android draws it into a bitmap. */
  content: ReactElement;
  spokenLabel: string;
  onPress?: () => void;
};

export type MapViewProps = {
  size: Size;
  /** The view moves to this camera whenever its value changes. */
  camera: Camera;
  /** Later markers are drawn on top. */
  markers: MapMarker[];
  /** Called when a pan or pinch ends. */
  onCameraChange: (camera: Camera) => void;
  onPress?: (position: Position) => void;
};

/** Draws the bundled tiles and the markers, and handles pan and pinch. */
export type MapView = ComponentType<MapViewProps>;
