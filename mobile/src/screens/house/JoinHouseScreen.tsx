import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/form/FormTextField';
import { JOIN_CODE_LENGTH, parseJoinCode } from '../../domain/house/parseJoinCode';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies, spacing, typography } from '../../theme/tokens';
import { RequestEditorSheet } from '../../features/house/RequestEditorSheet';
import { useHouseRequests } from '../../features/house/useHouseRequests';
import { useRequestEditor } from '../../features/house/useRequestEditor';

export function JoinHouseScreen(): ReactElement {
  const { t } = useTranslation('house');
  const { colors } = useTheme();
  const { joinHouse } = useHouseRequests();
  const editor = useRequestEditor({ codeText: '' }, ({ codeText }) =>
    joinHouse(parseJoinCode(codeText) ?? codeText),
  );

  return (
    <RequestEditorSheet title={t('join.title')} saveLabel={t('join.submit')} editor={editor}>
      <AppText color={colors.textSecondary}>{t('join.message')}</AppText>
      <FormTextField
        control={editor.form.control}
        name="codeText"
        label={t('code.label')}
        validate={(text) =>
          parseJoinCode(text) ? undefined : t('join.incomplete', { length: JOIN_CODE_LENGTH })
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        maxFontSizeMultiplier={1.3}
        returnKeyType="go"
        onSubmitEditing={editor.save}
        style={styles.input}
      />
    </RequestEditorSheet>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fontFamilies.bold,
    fontSize: typography.headline.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});
