import { useEffect } from 'react';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';

/**
 * Speaks `text` whenever it changes, and stops on `null` or unmount. With the voice disabled, a
 * screen reader announces the text instead, so the two never overlap.
 */
export function useNarration(text: string | null, isVoiceEnabled: boolean): void {
  const { speech } = useServices();
  const language = useLanguage();
  useAnnouncement(isVoiceEnabled ? null : text);

  useEffect(() => {
    if (text === null || !isVoiceEnabled) return;
    speech.speakSentence(text, language);
    return () => speech.stop();
  }, [text, isVoiceEnabled, language, speech]);
}
