import { useNavigation } from '@react-navigation/native';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RemovalNotice } from './RemovalNotice';

const FEATURES = [
  { name: 'shopping', icon: ShoppingBasket, tint: 'green' },
  { name: 'chores', icon: BrushCleaning, tint: 'purple' },
  { name: 'costs', icon: Scale, tint: 'blue' },
] as const;

/** The house screen of an account that is in no house. */
export function HouseIntroduction(): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  return (
    <StackScreen
      title={t('title')}
      footer={
        <>
          <Button
            icon={Plus}
            label={t('editor.newTitle')}
            onPress={() => navigation.navigate('HouseEditor')}
          />
          <Button
            variant="outline"
            icon={KeyRound}
            label={t('join.title')}
            onPress={() => navigation.navigate('JoinHouse')}
          />
        </>
      }
    >
      <RemovalNotice />
      <EmptyState
        icon={House}
        tint="yellow"
        title={t('introduction.title')}
        message={t('introduction.message')}
      />
      <ListCard>
        {FEATURES.map(({ name, icon, tint }) => (
          <ListRow
            key={name}
            title={t(`tabs.${name}`)}
            subtitle={t(`introduction.${name}`)}
            leading={<IconTile icon={icon} tint={tint} />}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
