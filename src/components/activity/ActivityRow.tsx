import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../core/i18n/format';
import type { ActivityItem } from '../../../core/records/feedback';
import { colors, spacing } from '../../../core/theme';
import { describeActivity, getViewerParams } from '../../utils/activity';
import { ACTION_ICONS } from '../actionIcons';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import Touchable from '../Touchable';

const UNREAD_DOT_SIZE = 10;

interface ActivityRowProps {
  item: ActivityItem;
  isUnread: boolean;
}

function ActivityRow({ item, isUnread }: ActivityRowProps): ReactElement {
  const { t, i18n } = useTranslation('viewer');
  const navigation = useNavigation();
  const { Icon, color } = ACTION_ICONS[item.action];
  const versionLabel = t('version', { ns: 'common', number: item.versionNo });

  return (
    <Touchable
      onPress={() => navigation.navigate('Viewer', getViewerParams(item))}
      style={commonStyles.listCard}
    >
      <Icon size={22} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{describeActivity(t, item)}</AppText>
        {Boolean(item.text) && (
          <AppText color="textOnRaised" numberOfLines={3}>
            {item.text}
          </AppText>
        )}
        <View style={commonStyles.row}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={commonStyles.fill}
          >
            {versionLabel} · {item.fileName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTime(item.createdAt, i18n.language)}
          </AppText>
        </View>
      </View>
      {isUnread && (
        <View
          role="img"
          aria-label={t('activity.unread', { ns: 'app' })}
          style={styles.unreadDot}
        />
      )}
    </Touchable>
  );
}

export default memo(ActivityRow);

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    marginTop: 6,
    borderRadius: UNREAD_DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
});
