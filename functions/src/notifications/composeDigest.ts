import type { User } from '../../../core/records/accounts';
import type { ActivityItem } from '../../../core/records/feedback';
import type { MailMessage } from '../mail/mailer';
import { getTranslator } from '../translations';

const MAX_LISTED_ITEMS = 30;

function isVerdict(item: ActivityItem): boolean {
  return item.action === 'approved' || item.action === 'rejected';
}

/** Every line is prefixed, so a comment cannot imitate the mail's own text. */
function quoteText(text: string): string {
  return text.replace(/^/gm, '> ');
}

/** `items` belong to one file and are ordered oldest first. */
export function composeDigest(user: User, items: ActivityItem[]): MailMessage {
  const t = getTranslator(user.locale, 'notifications');
  const describeItem = (item: ActivityItem): string =>
    t(`event.${item.action as Exclude<ActivityItem['action'], 'set-aside'>}`, {
      name: item.authorName,
      versionNo: item.versionNo,
    });

  const [{ fileName, fileId }] = items;
  const newestVerdict = items.findLast(isVerdict);
  const summary = newestVerdict
    ? describeItem(newestVerdict)
    : t('newComments', { count: items.length });
  const listedItems = items.filter(
    (item, index) => index < MAX_LISTED_ITEMS || isVerdict(item),
  );
  const unlistedCount = items.length - listedItems.length;

  const paragraphs = [
    fileName,
    ...listedItems.map(item =>
      item.text
        ? `${describeItem(item)}\n${quoteText(item.text)}`
        : describeItem(item),
    ),
    ...(unlistedCount > 0 ? [t('moreComments', { count: unlistedCount })] : []),
    t('openInApp', { url: `inkpass://files/${fileId}` }),
    t('footer'),
  ];
  return {
    to: user.email,
    subject: t('subject', { fileName, summary }),
    text: paragraphs.join('\n\n'),
  };
}
