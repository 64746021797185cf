import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/form/PickerField';
import { EditorLayout } from '../../../components/layout/EditorLayout';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Transfer } from '../../../domain/house/balances';
import { toAmountCents } from '../../../domain/money/parseAmount';
import { deleteRecord, saveRecord } from '../../../domain/records/changes';
import type { Repayment } from '../../../domain/records/records';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useClock';
import { useEditor } from '../../data/useEditor';
import { AmountField } from '../../money/AmountField';
import { toAmountText } from '../../money/toAmountText';
import { useHouse } from '../HouseProvider';
import { MemberAvatar } from '../MemberAvatar';
import { useCostFormatter } from './useCostFormatter';

type RepaymentEditorProps = {
  repayment: Repayment | null;
  /** The members and the initial amount: those of `repayment`, or of a suggestion. */
  transfer: Transfer;
};

export function RepaymentEditor({ repayment, transfer }: RepaymentEditorProps): ReactElement {
  const { t } = useTranslation(['house', 'common']);
  const { generateId } = useServices();
  const { languageTag } = useFormatter();
  const { formatTransfer } = useCostFormatter();
  const today = useToday();
  const { house } = useHouse();
  const editor = useEditor({
    defaultValues: {
      amountText: toAmountText(transfer.amountCents, languageTag),
      date: repayment?.date ?? today,
    },
    buildChanges: ({ amountText, date }) => {
      const baseRepayment = repayment ?? { ...transfer, id: generateId(), houseId: house.id };
      const amountCents = toAmountCents(amountText);
      return [saveRecord('repayment', { ...baseRepayment, amountCents, date }, repayment)];
    },
  });

  function deleteRepayment({ id }: Repayment): void {
    void editor.commitAndClose([deleteRecord('repayment', id)], t('repayment.deleted'));
  }

  return (
    <EditorLayout
      title={t(repayment ? 'repayment.editTitle' : 'repayment.newTitle')}
      editor={editor}
      onDelete={repayment ? () => deleteRepayment(repayment) : undefined}
    >
      <ListCard>
        <ListRow
          title={formatTransfer(transfer)}
          subtitle={t('repayment.explanation')}
          leading={<MemberAvatar memberId={transfer.payerId} />}
        />
      </ListCard>
      <AmountField control={editor.form.control} name="amountText" currency={house.currency} />
      <DateField
        label={t('common:time.date')}
        value={editor.values.date}
        onChange={(date) => editor.setValues({ date })}
      />
    </EditorLayout>
  );
}
