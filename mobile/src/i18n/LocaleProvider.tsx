import { createContext, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../components/useRequiredContext';
import { useServices } from '../services/ServicesContext';
import { createFormatter, type Formatter } from './createFormatter';
import { i18n } from './index';
import type { Language } from './languages';

const FormatterContext = createContext<Formatter | null>(null);

type LocaleProviderProps = { language: Language; children: ReactNode };

export function LocaleProvider({ language, children }: LocaleProviderProps): ReactElement {
  const { localization } = useServices();
  const { t } = useTranslation();
  const activeLanguage = useLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const formatter = useMemo(
    () => createFormatter(activeLanguage, localization.getSettings(), t),
    [activeLanguage, localization, t],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'LocaleProvider');
}
