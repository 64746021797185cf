import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Hint } from '../../../components/form/Hint';
import { TextField } from '../../../components/form/TextField';
import { Column, Row } from '../../../components/Stack';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import type { Class } from '../../../domain/records/records';
import { findLastRoom } from '../../../domain/timetable/classes';
import type { CellValue } from '../../../domain/timetable/gridChanges';
import { SubjectPicker } from '../../subjects/SubjectPicker';

type CellValueFieldsProps = {
  /** The classes of every semester, which supply a subject's last room. */
  classes: Class[];
  value: CellValue | null;
  onChange: (value: CellValue | null) => void;
};

/** The subject and room that a tap on a cell enters. */
export function CellValueFields({ classes, value, onChange }: CellValueFieldsProps): ReactElement {
  const { t } = useTranslation('timetable');
  return (
    <>
      <SubjectPicker
        value={value?.subjectId ?? null}
        onChange={(subjectId) =>
          onChange(subjectId ? { subjectId, room: findLastRoom(classes, subjectId) } : null)
        }
      />
      <Column justify="center" style={styles.room}>
        {value ? (
          <Row gap="md">
            <AppText aria-hidden variant="overline">
              {t('class.room')}
            </AppText>
            <Column isFlexible>
              <TextField
                label={t('class.room')}
                isLabelHidden
                placeholder={t('class.optional')}
                maxLength={FIELD_LIMITS.class.room.maxLength}
                value={value.room}
                onChangeText={(room) => onChange({ ...value, room })}
              />
            </Column>
          </Row>
        ) : (
          <Hint icon={Pointer} text={t('grid.hint')} />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the text field, so that the grid does not move when a subject is selected.
  room: { minHeight: 50 },
});
