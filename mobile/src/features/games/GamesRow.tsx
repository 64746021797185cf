import { useNavigation } from '@react-navigation/native';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

export const GamesRow = memo(function GamesRow(): ReactElement {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Puzzle} />}
        title={t('title')}
        subtitle={t('rowSubtitle')}
        onPress={() => navigation.navigate('Games')}
      />
    </ListCard>
  );
});
