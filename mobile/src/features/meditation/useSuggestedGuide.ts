import type { GuideId } from '../../domain/meditation/guides';
import { suggestGuide } from '../../domain/meditation/suggestGuide';
import { useNow } from '../../services/useClock';
import { useOutstandingDeadlines } from '../deadlines/useDeadlines';

export function useSuggestedGuide(): GuideId | undefined {
  const now = useNow();
  const deadlines = useOutstandingDeadlines();
  return deadlines && suggestGuide(deadlines, now);
}
