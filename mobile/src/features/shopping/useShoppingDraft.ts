import { useState } from 'react';
import { useDiscardPrompt } from '../../components/layout/useDiscardPrompt';

export type ShoppingDraft = { draft: string; setDraft: (draft: string) => void };

/** The text of the entry field. The screen holds it, so that it outlives a switch of house tabs. */
export function useShoppingDraft(): ShoppingDraft {
  const [draft, setDraft] = useState('');
  useDiscardPrompt(draft.trim() !== '');
  return { draft, setDraft };
}
