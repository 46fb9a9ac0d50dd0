import Diff from 'lucide-react-native/icons/diff';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Equal from 'lucide-react-native/icons/equal';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  OUTCOME_COLORS,
  type CheckedRequest,
} from '../../../core/compare/fixCheck';
import type { Page } from '../../../core/records/proofs';
import {
  describeThreadLocation,
  formatAuthorName,
} from '../../../core/threads/descriptions';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import { commonStyles } from '../commonStyles';
import ThreadBadge from '../viewer/ThreadBadge';
import ResolveButton from '../viewer/threads/ResolveButton';
import CropRow from './CropRow';

const OUTCOME_ICONS = {
  changed: Diff,
  unchanged: Equal,
  unmarked: MapPinOff,
  pending: Ellipsis,
};

export default function RequestCard({
  request,
}: {
  request: CheckedRequest<Page>;
}): ReactElement {
  const { t } = useTranslation('viewer');
  const { thread, outcome, crops } = request;

  return (
    <Card testID={`request-${thread.number}`}>
      <View style={commonStyles.wrappingRow}>
        <ThreadBadge number={thread.number} color={thread.mark?.color} />
        <AppText variant="label" color="textOnRaised" style={styles.grow}>
          {describeThreadLocation(t, thread)}
        </AppText>
        <Chip
          label={t(`fixCheck.outcome.${outcome}`, { ns: 'compare' })}
          icon={OUTCOME_ICONS[outcome]}
          tint={OUTCOME_COLORS[outcome]}
        />
      </View>
      {thread.comments.map(comment => (
        <View key={comment.id}>
          <AppText variant="label" color="textSecondary">
            {formatAuthorName(t, comment)}
          </AppText>
          <AppText>{comment.body}</AppText>
        </View>
      ))}
      {crops && <CropRow crops={crops} />}
      <View style={[commonStyles.wrappingRow, styles.actions]}>
        {thread.isResolved && (
          <AppText variant="label" color="success" style={styles.grow}>
            {t('threads.resolved')}
          </AppText>
        )}
        <ResolveButton thread={thread} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  actions: { justifyContent: 'flex-end', marginVertical: -6 },
});
