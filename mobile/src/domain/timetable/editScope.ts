/** The occurrences of a class or weekly event that an edit or a delete applies to. */
export type EditScope = 'one' | 'following' | 'all';
