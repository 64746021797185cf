import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { StackScreen, type StackScreenProps } from '../../components/layout/StackScreen';

/** The header that every state of the plan screen shares. */
export function PlanFrame(
  screenProps: Pick<StackScreenProps, 'footer' | 'isScrollable' | 'children'>,
): ReactElement {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  return (
    <StackScreen
      {...screenProps}
      title={t('title')}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('settings.title')}
          onPress={() => navigation.navigate('RevisionSettings')}
        />
      }
    />
  );
}
