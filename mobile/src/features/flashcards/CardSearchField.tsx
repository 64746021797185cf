import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';

/** Keeps the GLOB pattern under SQLite's limit of 50,000 bytes. */
const MAX_SEARCH_LENGTH = 200;

type CardSearchFieldProps = { value: string; onChange: (searchText: string) => void };

export function CardSearchField({ value, onChange }: CardSearchFieldProps): ReactElement {
  const { t } = useTranslation('flashcards');

  return (
    <View style={styles.container}>
      <TextField
        label={t('cards.search')}
        isLabelHidden
        placeholder={t('cards.search')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={18} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            variant="plain"
            icon={X}
            label={t('cards.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: spacing.xl, marginBottom: spacing.md },
  input: { borderRadius: radius.pill, paddingHorizontal: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
