import uniqBy from 'lodash/uniqBy';
import type { Position } from '../map/projection';
import type { Room } from '../records/records';
import { foldText } from '../text/foldText';

const MAX_SUGGESTIONS = 3;

export type BuildingSuggestion = { name: string; position: Position };

/** Completes `text` from the buildings of saved rooms, each with the position of one such room. */
export function suggestBuildings(rooms: Room[], text: string): BuildingSuggestion[] {
  const query = foldText(text);
  if (query === '') return [];
  return uniqBy(rooms, 'building')
    .filter(({ building }) => building !== text && foldText(building).includes(query))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ building, lat, lng }) => ({ name: building, position: { lat, lng } }));
}
