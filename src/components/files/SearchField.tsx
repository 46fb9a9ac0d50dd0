import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../../core/theme';
import { ICON_SIZE } from '../commonStyles';
import IconButton from '../IconButton';
import TextField from '../TextField';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({
  text,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('app');
  return (
    <View style={styles.container}>
      <TextField
        label={t('files.search')}
        isLabelHidden
        placeholder={t('files.search')}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Search size={ICON_SIZE} color={colors.textSecondary} />
      </View>
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('files.clearSearch')}
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TOUCH_TARGET },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
