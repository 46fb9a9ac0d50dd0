import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verification } from '../../../core/signOff/verifyDigest';
import { colors, spacing } from '../../../core/theme';
import type { PickedDigest } from '../../hooks/signOff/usePickedDigest';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Card from '../Card';
import Fingerprint from './Fingerprint';
import LabeledText from './LabeledText';

const OUTCOME_ICON_SIZE = 44;
const OUTCOME_ICONS = {
  approved: { Icon: CircleCheck, color: colors.success },
  'approved-superseded': { Icon: TriangleAlert, color: colors.warning },
  pending: { Icon: Clock, color: colors.warning },
  rejected: { Icon: CircleX, color: colors.danger },
  'no-match': { Icon: FileX, color: colors.danger },
};

interface VerificationResultProps {
  picked: PickedDigest;
  verification: Verification;
}

export default function VerificationResult({
  picked,
  verification: { outcome, matches },
}: VerificationResultProps): ReactElement {
  const { t } = useTranslation('signOff');
  const { Icon, color } = OUTCOME_ICONS[outcome];
  const title = t(`verify.outcomes.${outcome}`);
  useAnnouncement(title);

  return (
    <Card style={[styles.card, { borderColor: color }]}>
      <View accessible aria-live="polite" style={styles.verdict}>
        <Icon size={OUTCOME_ICON_SIZE} strokeWidth={1.5} color={color} />
        <AppText variant="section" align="center">
          {title}
        </AppText>
        <AppText color="textOnRaised" align="center">
          {matches.length > 0
            ? t('verify.match', { number: matches[0].number })
            : t('verify.noMatchHint')}
        </AppText>
      </View>
      {picked.name !== null && (
        <LabeledText label={t('verify.pickedFile')} value={picked.name} />
      )}
      <Fingerprint sha256={picked.sha256} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  verdict: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
