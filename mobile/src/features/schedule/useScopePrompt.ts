import Calendar1 from 'lucide-react-native/icons/calendar-1';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/overlay/PromptProvider';
import type { LocalDate } from '../../domain/time/localDate';
import type { EditScope } from '../../domain/timetable/series';
import { useFormatter } from '../../i18n/LocaleProvider';

const SCOPE_ICONS = { one: Calendar1, following: ChevronsRight, all: Repeat };

type ScopeRequest = { action: 'save' | 'delete'; scopes: EditScope[]; date: LocalDate };

/** Returns the function that asks for one of `scopes`. A single scope is returned without a prompt. */
export function useScopePrompt(): (request: ScopeRequest) => Promise<EditScope | undefined> {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatter();
  const { requestChoice } = usePrompts();

  return async ({ action, scopes, date }) => {
    if (scopes.length === 1) return scopes[0];
    return requestChoice({
      title: t(`scope.${action}Title`),
      options: scopes.map((scope) => ({
        value: scope,
        label: t(`scope.${scope}`),
        description: t(`scope.description.${scope}`, { date: formatDate(date) }),
        icon: SCOPE_ICONS[scope],
      })),
    });
  };
}
