import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxMark } from '../../components/form/Checkbox';
import { Chip, ChipGroup } from '../../components/form/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { parseIngredients } from '../../domain/meals/ingredients';
import type { MealSlot } from '../../domain/meals/mealPlan';
import { filterSuggestions, type MealSuggestion } from '../../domain/meals/suggestions';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { buildMealId } from '../../domain/records/naturalIds';
import type { Meal } from '../../domain/records/records';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useEditor } from '../data/useEditor';
import { useItemAdditions } from '../shopping/useShoppingItems';
import { validateItemLines } from '../shopping/validateItemLines';

type MealEditorProps = {
  date: LocalDate;
  slot: MealSlot;
  meal: Meal | null;
  suggestions: MealSuggestion[];
};

export function MealEditor({ date, slot, meal, suggestions }: MealEditorProps): ReactElement {
  const { t } = useTranslation('meals');
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const buildAdditions = useItemAdditions(null);
  const editor = useEditor({
    defaultValues: {
      text: meal?.text ?? '',
      ingredients: meal?.ingredients ?? '',
      addsToShoppingList: false,
    },
    buildChanges: async ({ text, ingredients, addsToShoppingList }) => {
      const lines = parseIngredients(ingredients);
      const record = {
        id: buildMealId(date, slot),
        date,
        slot,
        text: text.trim(),
        ingredients: lines.join('\n') || null,
      };
      const additions = addsToShoppingList ? await buildAdditions(lines) : [];
      return [saveRecord('meal', record, meal), ...additions];
    },
  });
  const { form, values, setValues } = editor;
  const matchingSuggestions = filterSuggestions(suggestions, values);

  return (
    <EditorLayout
      title={joinDetails(
        t(`slots.${slot}`),
        formatRelativeDate(date, today, 'shortWeekdayDayMonth'),
      )}
      editor={editor}
      onDelete={
        meal
          ? () => editor.commitAndClose([deleteRecord('meal', meal.id)], t('deleted'))
          : undefined
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('editor.text')}
        maxLength={FIELD_LIMITS.meal.text.maxLength}
        requiredMessage={t('editor.textRequired')}
        autoFocus={!meal}
      />
      {matchingSuggestions.length > 0 && (
        <ChipGroup>
          {matchingSuggestions.map(({ searchKey, text, ingredients }) => (
            <Chip
              key={searchKey}
              label={text}
              spokenLabel={t('editor.suggestion', { text })}
              onPress={() => {
                setValues({ text, ingredients: ingredients ?? values.ingredients });
                form.clearErrors();
              }}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={form.control}
        name="ingredients"
        label={t('editor.ingredients')}
        placeholder={t('editor.ingredientsPlaceholder')}
        maxLength={FIELD_LIMITS.meal.ingredients.maxLength}
        validate={(text) => validateItemLines(parseIngredients(text))}
        multiline
        numberOfLines={5}
      />
      {values.ingredients.trim() !== '' && (
        <ListCard>
          <ListRow
            role="checkbox"
            aria-checked={values.addsToShoppingList}
            title={t('editor.addToShoppingList')}
            leading={<IconTile icon={ShoppingBasket} tint="green" />}
            trailing={<CheckboxMark isChecked={values.addsToShoppingList} />}
            onPress={() => setValues({ addsToShoppingList: !values.addsToShoppingList })}
          />
        </ListCard>
      )}
    </EditorLayout>
  );
}
