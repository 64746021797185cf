/** The height of the zone at each edge of the viewport in which a drag scrolls. */
const EDGE_HEIGHT = 72;
const MAX_POINTS_PER_MS = 0.4;

type VerticalBounds = { top: number; bottom: number };

export type AutoScrollInput = {
  scrollOffset: number;
  /** The pointer's window position, and its distance from the start of the drag. */
  pointer: { absoluteY: number; translationY: number };
  /** In window coordinates. */
  viewport: VerticalBounds;
  /** The part of the content that accepts a drop, in content coordinates. */
  dropArea: VerticalBounds;
  elapsedMs: number;
};

/**
 * Returns the scroll offset after `elapsedMs` of a drag. The speed grows toward the edge that the
 * pointer was moved to, and scrolling stops once that end of `dropArea` is visible. A pointer below
 * the viewport is over the date targets, and does not scroll.
 */
export function calculateAutoScrollOffset({
  scrollOffset,
  pointer: { absoluteY, translationY },
  viewport,
  dropArea,
  elapsedMs,
}: AutoScrollInput): number {
  'worklet';
  const isDownward = translationY > 0;
  const edgeDistance = isDownward ? viewport.bottom - absoluteY : absoluteY - viewport.top;
  if (edgeDistance >= EDGE_HEIGHT || absoluteY >= viewport.bottom) return scrollOffset;

  const hiddenHeight = isDownward
    ? dropArea.bottom - scrollOffset - (viewport.bottom - viewport.top)
    : scrollOffset - dropArea.top;
  if (hiddenHeight <= 0) return scrollOffset;

  const speed = MAX_POINTS_PER_MS * Math.min(1, 1 - edgeDistance / EDGE_HEIGHT);
  const distance = Math.min(speed * elapsedMs, hiddenHeight);
  return scrollOffset + (isDownward ? distance : -distance);
}
