import { doBoxesOverlap, type Box } from './boxes';
import { projectPosition, type Position, type Size } from './projection';

/** The marker of a cluster is at its first item. */
export type Cluster<Item> = [Item, ...Item[]];

/** Merges each item into the first earlier one whose marker it would overlap at `zoom`. */
export function clusterPositions<Item extends Position>(
  items: Item[],
  zoom: number,
  markerSize: Size,
): Cluster<Item>[] {
  const markers: { box: Box; cluster: Cluster<Item> }[] = [];
  for (const item of items) {
    const box = { ...projectPosition(item, zoom), ...markerSize };
    const overlappedMarker = markers.find((marker) => doBoxesOverlap(marker.box, box));
    if (overlappedMarker) overlappedMarker.cluster.push(item);
    else markers.push({ box, cluster: [item] });
  }
  return markers.map(({ cluster }) => cluster);
}
