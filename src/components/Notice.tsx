import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../core/theme';
import AppText, { type ColorName } from './AppText';
import Card from './Card';
import { ICON_SIZE } from './commonStyles';

interface NoticeProps extends PropsWithChildren {
  icon: LucideIcon;
  color?: ColorName;
  title?: string;
  message: string;
}

/** An inline message. `children` are its actions. */
export default function Notice({
  icon: Icon,
  color = 'textOnRaised',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.summary}>
        <Icon size={ICON_SIZE} color={colors[color]} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="bodyStrong">{title}</AppText>
          )}
          <AppText variant="label" color="textOnRaised">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.border },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs, justifyContent: 'center' },
});
