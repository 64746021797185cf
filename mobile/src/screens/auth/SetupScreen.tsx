import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { Hint } from '../../components/form/Hint';
import { DateRangeFields } from '../../components/form/RangeFields';
import { StackScreen } from '../../components/layout/StackScreen';
import { Section } from '../../components/Section';
import { putRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { countDaysBetween, DAYS_PER_WEEK, type DateRange } from '../../domain/time/localDate';
import { createSemester, suggestSemesterRange } from '../../domain/timetable/semesters';
import { useUpdateAccount } from '../../features/account/useAccount';
import { AuthHeading } from '../../features/auth/AuthHeading';
import { useCommitChanges } from '../../features/data/useCommitChanges';
import { usePreference } from '../../features/preferences/usePreference';
import { CHECKLIST_PREFERENCE } from '../../features/today/FirstUseChecklist';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { firstWeekday } = useFormatter();
  const today = useToday();
  const updateAccount = useUpdateAccount();
  const commitChanges = useCommitChanges();
  const [, setIsChecklistVisible] = usePreference(CHECKLIST_PREFERENCE);
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const [semesterId] = useState(generateId);
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  const range = editedRange ?? suggestSemesterRange(today);
  const weekCount = Math.ceil((countDaysBetween(range.start, range.end) + 1) / DAYS_PER_WEEK);

  /** Skipping, without `routeNames`, keeps the name and any dates that were entered. */
  function finishSetup(...routeNames: (keyof ReactNavigation.RootParamList)[]): Promise<void> {
    return handleSubmit(async ({ displayName }) => {
      if (routeNames.length > 0 || editedRange) {
        const semester = createSemester(semesterId, range, firstWeekday);
        if (!(await commitChanges([putRecord('semester', semester)]))) return;
      }
      const nextRoutes = routeNames.map((name) => ({ name, params: {} }));
      navigation.reset({ routes: [{ name: 'Tabs' }, ...nextRoutes] });
      setIsChecklistVisible(true);
      updateAccount({ displayName: displayName.trim(), hasCompletedSetup: true });
    })();
  }

  return (
    <StackScreen
      dismissAction="none"
      actions={<Button variant="text" label={t('setup.skip')} onPress={() => finishSetup()} />}
      footer={
        <>
          <Button
            icon={Plus}
            label={t('setup.addClasses')}
            onPress={() => finishSetup('Timetable', 'ClassEditor')}
          />
          <Button
            variant="outline"
            icon={CalendarArrowDown}
            label={t('setup.importCalendar')}
            onPress={() => finishSetup('CalendarImport')}
          />
        </>
      }
    >
      <AuthHeading title={t('setup.title')} message={t('setup.message')} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings:profile.name')}
        maxLength={FIELD_LIMITS.account.displayName.maxLength}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <Section title={t('setup.semester')}>
        <DateRangeFields value={range} onChange={setEditedRange} />
        <Hint icon={CalendarRange} text={t('setup.weekCount', { count: weekCount })} />
      </Section>
    </StackScreen>
  );
}
