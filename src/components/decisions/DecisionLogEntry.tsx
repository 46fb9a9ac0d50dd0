import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../core/i18n/format';
import type { Decision } from '../../../core/records/feedback';
import { colors, spacing } from '../../../core/theme';
import type { DecisionLogLine } from '../../../core/threads/descriptions';
import { ACTION_ICONS } from '../actionIcons';
import AppText from '../AppText';
import Chip from '../Chip';
import { commonStyles, ICON_SIZE } from '../commonStyles';

interface DecisionLogEntryProps extends PropsWithChildren {
  line: DecisionLogLine<Decision>;
}

/** `children` are the entry's actions. */
export default function DecisionLogEntry({
  line,
  children,
}: DecisionLogEntryProps): ReactElement {
  const { i18n } = useTranslation();
  const { entry, description, isStanding, supersededLabel } = line;
  const { Icon, color } = ACTION_ICONS[entry.action];

  return (
    <View style={styles.entry}>
      <Icon
        size={ICON_SIZE}
        color={isStanding ? color : colors.textSecondary}
        style={styles.icon}
      />
      <View style={styles.content}>
        <AppText color={isStanding ? 'text' : 'textOnRaised'}>
          {description}
        </AppText>
        <View style={commonStyles.wrappingRow}>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(entry.createdAt, i18n.language)}
          </AppText>
          {supersededLabel !== null && <Chip label={supersededLabel} />}
        </View>
        {entry.note !== null && (
          <View style={styles.note}>
            <AppText selectable color="textOnRaised">
              {entry.note}
            </AppText>
          </View>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  icon: { marginTop: 1 },
  content: { flex: 1, gap: 2 },
  note: {
    marginTop: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  actions: { alignItems: 'flex-start', marginLeft: -spacing.sm },
});
