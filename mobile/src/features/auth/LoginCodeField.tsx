import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { extractLoginCode, LOGIN_CODE_LENGTH } from '../../domain/auth/credentials';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';

type LoginCodeFieldProps = { code: string; onChange: (code: string) => void };

/** One real input lies over the six boxes, so that paste and autofill deliver the whole code. */
export function LoginCodeField({ code, onChange }: LoginCodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  return (
    <View>
      <Row aria-hidden gap="sm">
        {range(LOGIN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: colors.outline },
              index === code.length && { borderColor: colors.primary, borderWidth: 2 },
            ]}
          >
            <AppText variant="headline">{code[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={(text) => onChange(extractLoginCode(text))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 62,
    borderWidth: 1,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
