import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { ValidationMessage } from './ValidationMessage';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** For a field under a heading that already names it. The label is still spoken. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
          isFocused && {
            borderColor: colors.primary,
            outlineColor: colors.primary,
            outlineWidth: 1,
          },
          style,
        ]}
      />
      <ValidationMessage message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // A line height would shift the text of a single-line field on iOS.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: 50,
    borderWidth: 1,
    borderRadius: radius.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 84, maxHeight: 200, textAlignVertical: 'top' },
});
