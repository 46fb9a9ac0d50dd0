import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../../../core/theme';
import type { Thread } from '../../../../core/threads/threads';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOperation } from '../../../hooks/useOperation';
import AppText from '../../AppText';
import Touchable from '../../Touchable';

interface ResolveButtonProps {
  thread: Thread;
  disabled?: boolean;
}

export default function ResolveButton({
  thread,
  disabled = false,
}: ResolveButtonProps): ReactElement {
  const { t } = useTranslation('viewer');
  const isOnline = useIsOnline();
  const { mutate, isPending } = useOperation('setThreadResolved');

  return (
    <Touchable
      aria-busy={isPending}
      disabled={!isOnline || isPending || disabled}
      onPress={() =>
        mutate({ threadId: thread.id, resolved: !thread.isResolved })
      }
      style={styles.touchTarget}
    >
      <View style={styles.button}>
        {thread.isResolved ? (
          <RotateCcw size={16} color={colors.textOnRaised} />
        ) : (
          <Check size={16} color={colors.success} />
        )}
        <AppText variant="label" maxFontSizeMultiplier={1.5}>
          {thread.isResolved ? t('threads.reopen') : t('threads.resolve')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
