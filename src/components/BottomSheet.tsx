import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../core/theme';
import AppText from './AppText';
import { commonStyles } from './commonStyles';
import IconButton from './IconButton';

const MAX_SHEET_WIDTH = 560;

export interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** iOS cannot present a sheet while another one closes: swap the content of one sheet instead. */
export default function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={[commonStyles.row, styles.header]}>
            <AppText variant="section" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={t('actions.close')}
              color="textOnRaised"
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
