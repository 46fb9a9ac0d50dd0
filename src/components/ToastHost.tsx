import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { colors, radii, spacing } from '../../core/theme';
import AppText from './AppText';
import { commonStyles, ICON_SIZE } from './commonStyles';
import Touchable from './Touchable';

/** Keeps the navigation bar's buttons reachable while a toast is visible. */
const HEADER_CLEARANCE = 64;

interface ToastCardProps {
  toast: ToastConfigParams<unknown>;
  icon: LucideIcon;
  tint: string;
}

function ToastCard({
  toast,
  icon: Icon,
  tint,
}: ToastCardProps): ReactElement | null {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  if (!toast.isVisible) {
    return null;
  }
  return (
    <Touchable
      role="alert"
      onPress={() => {
        toast.hide();
        toast.onPress();
      }}
      style={styles.card}
    >
      <Icon size={ICON_SIZE} color={tint} />
      <View style={commonStyles.fill}>
        <AppText variant="label">{toast.text1}</AppText>
        {Boolean(toast.text2) && (
          <AppText variant="caption" color="textOnRaised" numberOfLines={2}>
            {toast.text2}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const toastConfig: ToastConfig = {
  success: toast => (
    <ToastCard toast={toast} icon={CircleCheck} tint={colors.success} />
  ),
  error: toast => (
    <ToastCard toast={toast} icon={CircleAlert} tint={colors.danger} />
  ),
  info: toast => <ToastCard toast={toast} icon={Bell} tint={colors.accent} />,
};

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} />
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
