import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/form/Chip';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import { Section } from '../../../components/Section';
import { SEPARATORS } from '../../../domain/import/flashcards/splitRows';
import { toPlainText } from '../../../domain/import/flashcards/toPlainText';
import type { CardFormat, CardPreview } from './useCardPreview';

const SIDES = ['front', 'back'] as const;
const SEPARATOR_NAMES = ['tab', 'comma', 'semicolon', 'dash', 'pipe'] as const;

type CardFormatFieldsProps = { preview: CardPreview; onChange: (format: CardFormat) => void };

export function CardFormatFields({
  preview: { table, selection },
  onChange,
}: CardFormatFieldsProps): ReactElement {
  const { t } = useTranslation(['cardImport', 'flashcards']);
  const { requestChoice } = usePrompts();
  const { separator, columns, isHtml } = table;

  function getColumnName(columnIndex: number): string {
    const name = columns.find(({ index }) => index === columnIndex)?.name;
    return name || t('columns.numbered', { number: columnIndex + 1 });
  }

  function swapSides(): void {
    onChange({ separator, selection: { front: selection.back, back: selection.front } });
  }

  async function chooseColumn(side: (typeof SIDES)[number]): Promise<void> {
    const columnIndex = await requestChoice({
      title: t(`flashcards:cardEditor.${side}`),
      selectedValue: selection[side],
      options: columns.map(({ index, example }) => ({
        value: index,
        label: getColumnName(index),
        description: toPlainText(example, isHtml),
      })),
    });
    if (columnIndex === undefined || columnIndex === selection[side]) return;
    if (Object.values(selection).includes(columnIndex)) swapSides();
    else onChange({ separator, selection: { ...selection, [side]: columnIndex } });
  }

  return (
    <>
      <Section title={t('separator.heading')}>
        <ChipGroup>
          {SEPARATOR_NAMES.map((name) => (
            <Chip
              key={name}
              label={t(`separator.${name}`)}
              isSelected={SEPARATORS[name] === separator}
              onPress={() => onChange({ separator: SEPARATORS[name] })}
            />
          ))}
        </ChipGroup>
      </Section>
      {columns.length > 1 && (
        <Section
          title={t('columns.heading')}
          action={{ label: t('columns.swap'), icon: ArrowLeftRight, onPress: swapSides }}
        >
          <ListCard>
            {SIDES.map((side) => (
              <ListRow
                key={side}
                title={t(`flashcards:cardEditor.${side}`)}
                value={getColumnName(selection[side])}
                onPress={() => chooseColumn(side)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
