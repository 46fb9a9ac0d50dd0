import {
  describeThreadLocation,
  formatAuthorName,
} from '../../../../core/threads/descriptions';
import { getTranslator } from '../../translations';
import type { CertificateContent } from '../exportContent';
import { formatTimestamp } from './formatTimestamp';
import type { PageFlow } from './pageFlow';
import { TEXT_STYLES } from './styles';

const MIN_THREAD_HEIGHT = 45;
/** Sets typed text apart, so that a comment cannot pass for a line of the record. */
const COMMENT_INDENT = 12;

/** Lists the threads that were open at any decision, or are open now. */
export async function writeOpenThreads(
  flow: PageFlow,
  { locale, decisions, threads }: CertificateContent,
): Promise<void> {
  const t = getTranslator(locale, 'viewer');
  const loggedIds = new Set(decisions.flatMap(entry => entry.openThreadIds));
  const listedThreads = threads.filter(
    thread => !thread.isResolved || loggedIds.has(thread.id),
  );
  if (listedThreads.length === 0) {
    return;
  }
  await flow.writeHeading(t('entry.openThreads', { ns: 'signOff' }));

  for (const thread of listedThreads) {
    const headingParts = [
      t('threads.thread', { number: thread.number }),
      describeThreadLocation(t, thread),
    ];
    if (thread.isResolved) {
      headingParts.push(t('thread.resolvedLater', { ns: 'exports' }));
    } else if (!loggedIds.has(thread.id)) {
      headingParts.push(t('thread.openedLater', { ns: 'exports' }));
    }
    flow.reserveHeight(MIN_THREAD_HEIGHT);
    await flow.writeText(headingParts.join(' · '), TEXT_STYLES.strong);
    for (const comment of thread.comments) {
      const byline = `${formatAuthorName(t, comment)} · ${formatTimestamp(comment.createdAt, locale)}`;
      flow.moveDown(2);
      await flow.writeText(byline, TEXT_STYLES.caption, COMMENT_INDENT);
      await flow.writeText(comment.body, TEXT_STYLES.body, COMMENT_INDENT);
    }
    flow.moveDown(8);
  }
}
