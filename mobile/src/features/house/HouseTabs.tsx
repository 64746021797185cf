import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { IconButton } from '../../components/IconButton';
import { PinnedContent } from '../../components/layout/PinnedContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Column } from '../../components/Stack';
import { spacing } from '../../theme/tokens';
import { usePreference, type Preference } from '../preferences/usePreference';
import { ShoppingList } from '../shopping/ShoppingList';
import { useShoppingDraft } from '../shopping/useShoppingDraft';
import { ChoreList } from './chores/ChoreList';
import { CostList } from './costs/CostList';
import { useHouse } from './HouseProvider';
import { MemberBar } from './MemberBar';
import { SetupNotice } from './SetupNotice';

const TABS = ['shopping', 'chores', 'costs'] as const;
const EDITOR_ROUTES = { chores: 'ChoreEditor', costs: 'NewExpense' } as const;

const tabPreference: Preference<(typeof TABS)[number]> = {
  key: 'houseTab',
  defaultValue: 'shopping',
};

/** The house screen of a member. */
export function HouseTabs(): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  const { house } = useHouse();
  const [tab, setTab] = usePreference(tabPreference);
  const shoppingDraft = useShoppingDraft();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // On a small phone or with large text, the full header leaves the list no room above the keyboard.
  const isHeaderCollapsed = tab === 'shopping' && isFocused && isKeyboardVisible;

  return (
    <StackScreen
      title={house.name}
      isScrollable={false}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('HouseSettings')}
        />
      }
      footer={
        tab !== 'shopping' && (
          <Button
            icon={Plus}
            label={t(`${tab}.add`)}
            onPress={() => navigation.navigate(EDITOR_ROUTES[tab], {})}
          />
        )
      }
    >
      <PinnedContent>
        <Column gap="md" style={styles.header}>
          {!isHeaderCollapsed && (
            <>
              <MemberBar />
              <SetupNotice />
            </>
          )}
          <SegmentedControl
            label={t('title')}
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </Column>
      </PinnedContent>
      {tab === 'shopping' && <ShoppingList {...shoppingDraft} houseId={house.id} />}
      {tab === 'chores' && <ChoreList />}
      {tab === 'costs' && <CostList />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
