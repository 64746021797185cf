import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { Section } from '../../components/Section';
import { TileGrid } from '../../components/Tile';
import { GUIDE_CATEGORIES, listGuideIds } from '../../domain/meditation/guides';
import { GuideCard } from '../../features/meditation/GuideCard';
import { SuggestedGuideCard } from '../../features/meditation/SuggestedGuideCard';
import { useSuggestedGuide } from '../../features/meditation/useSuggestedGuide';

export function MeditationsScreen(): ReactElement {
  const { t } = useTranslation('meditation');
  const suggestedGuideId = useSuggestedGuide();
  if (!suggestedGuideId) return <StackScreen title={t('title')} />;

  return (
    <StackScreen title={t('title')}>
      <SuggestedGuideCard guideId={suggestedGuideId} />
      {GUIDE_CATEGORIES.map((category) => (
        <Section key={category} title={t(`categories.${category}`)}>
          <TileGrid>
            {listGuideIds(category).map((guideId) => (
              <GuideCard key={guideId} guideId={guideId} />
            ))}
          </TileGrid>
        </Section>
      ))}
    </StackScreen>
  );
}
