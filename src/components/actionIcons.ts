import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Reply from 'lucide-react-native/icons/reply';
import type { ActivityItem } from '../../core/records/feedback';
import { colors } from '../../core/theme';

export const ACTION_ICONS: Record<
  ActivityItem['action'],
  { Icon: LucideIcon; color: string }
> = {
  commented: { Icon: MessageSquare, color: colors.textOnRaised },
  replied: { Icon: Reply, color: colors.textOnRaised },
  approved: { Icon: CircleCheck, color: colors.success },
  rejected: { Icon: CircleX, color: colors.danger },
  'set-aside': { Icon: CircleSlash, color: colors.textSecondary },
};
