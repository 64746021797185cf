/** The occurrences of a class or weekly event that an edit or a delete applies to. */
export type EditScope = 'one' | 'following' | 'all';

/** An edit can split a class or event into parts. A later part holds the first part's id. */
type SeriesPart = { id: string; seriesId: string | null };

export function getSeriesId({ id, seriesId }: SeriesPart): string {
  return seriesId ?? id;
}

export function listOtherParts<Part extends SeriesPart>(records: Part[], part: Part): Part[] {
  return records.filter(
    (other) => other.id !== part.id && getSeriesId(other) === getSeriesId(part),
  );
}
