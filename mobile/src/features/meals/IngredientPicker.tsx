import { useNavigation } from '@react-navigation/native';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CheckboxMark } from '../../components/form/Checkbox';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { joinDetails } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SheetFrame } from '../../components/overlay/SheetFrame';
import { isIngredientNeeded, type Ingredient } from '../../domain/meals/ingredients';
import { useCommitChanges } from '../data/useCommitChanges';
import { useItemAdditions } from '../shopping/useShoppingItems';

type IngredientRowProps = { ingredient: Ingredient; isSelected: boolean; onToggle: () => void };

function IngredientRow({ ingredient, isSelected, onToggle }: IngredientRowProps): ReactElement {
  const { t } = useTranslation(['meals', 'shopping']);
  const { text, mealTexts, item } = ingredient;
  const textProps = { title: text, subtitle: joinDetails(...mealTexts) };

  if (item && !item.checked) {
    return <ListRow {...textProps} badge={{ label: t('ingredients.listed') }} />;
  }
  return (
    <ListRow
      {...textProps}
      role="checkbox"
      aria-checked={isSelected}
      badge={item && { label: t('shopping:checked') }}
      trailing={<CheckboxMark isChecked={isSelected} />}
      onPress={onToggle}
    />
  );
}

type IngredientPickerProps = { ingredients: Ingredient[]; houseId: string | null };

export function IngredientPicker({ ingredients, houseId }: IngredientPickerProps): ReactElement {
  const { t } = useTranslation(['meals', 'shopping']);
  const navigation = useNavigation();
  const commitChanges = useCommitChanges();
  const [isHouseList, setIsHouseList] = useState(false);
  const buildAdditions = useItemAdditions(isHouseList ? houseId : null);
  const [isSaving, setIsSaving] = useState(false);
  const [selectedTexts, setSelectedTexts] = useState(() =>
    ingredients.filter(isIngredientNeeded).map(({ text }) => text),
  );

  async function addSelection(): Promise<void> {
    setIsSaving(true);
    const allTexts = ingredients.map(({ text }) => text);
    const changes = await buildAdditions(intersection(allTexts, selectedTexts));
    const undoMessage =
      changes.length > 0 ? t('shopping:added', { count: changes.length }) : undefined;
    if (await commitChanges(changes, { undoMessage })) navigation.goBack();
    else setIsSaving(false);
  }

  if (ingredients.length === 0) {
    return (
      <SheetFrame title={t('ingredients.title')} onClose={navigation.goBack}>
        <EmptyState
          icon={ShoppingBasket}
          tint="green"
          title={t('ingredients.emptyTitle')}
          message={t('ingredients.emptyMessage')}
          actions={[{ label: t('ingredients.emptyAction'), onPress: navigation.goBack }]}
        />
      </SheetFrame>
    );
  }
  return (
    <SheetFrame
      title={t('ingredients.title')}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t('ingredients.add', { count: selectedTexts.length })}
          isDisabled={selectedTexts.length === 0}
          isLoading={isSaving}
          onPress={addSelection}
        />
      }
    >
      {houseId !== null && (
        <SegmentedControl
          label={t('ingredients.list')}
          options={[
            { value: false, label: t('ingredients.personalList') },
            { value: true, label: t('ingredients.houseList') },
          ]}
          value={isHouseList}
          onChange={setIsHouseList}
        />
      )}
      <AppText variant="caption">{t('ingredients.message')}</AppText>
      <ListCard>
        {ingredients.map((ingredient) => (
          <IngredientRow
            key={ingredient.text}
            ingredient={ingredient}
            isSelected={selectedTexts.includes(ingredient.text)}
            onToggle={() => setSelectedTexts(xor(selectedTexts, [ingredient.text]))}
          />
        ))}
      </ListCard>
    </SheetFrame>
  );
}
