import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../core/theme';
import { commonStyles } from './commonStyles';

/** A screen's scrolling column, clear of the keyboard and the home indicator. */
export default function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={commonStyles.fill}
    >
      <ScrollView
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          commonStyles.contentColumn,
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
          contentContainerStyle,
        ]}
        {...props}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
