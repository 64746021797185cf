import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useUpdateAccount } from '../account/useAccount';

export function useLanguagePicker(): { languageName: string; pickLanguage: () => Promise<void> } {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const { requestChoice } = usePrompts();
  const updateAccount = useUpdateAccount();

  async function pickLanguage(): Promise<void> {
    const locale = await requestChoice({
      title: t('language'),
      options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      selectedValue: language,
    });
    if (locale) updateAccount({ locale });
  }

  return { languageName: LANGUAGE_NAMES[language], pickLanguage };
}
