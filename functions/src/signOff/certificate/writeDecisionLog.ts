import { describeEvidence } from '../../../../core/signOff/describeEvidence';
import { describeDecisionLog } from '../../../../core/threads/descriptions';
import { getTranslator } from '../../translations';
import type { CertificateContent } from '../exportContent';
import { formatTimestamp } from './formatTimestamp';
import type { PageFlow } from './pageFlow';
import { INKS, TEXT_STYLES } from './styles';

const MIN_ENTRY_HEIGHT = 80;
/** Enough of a reviewer's id to tell two people of the same name apart. */
const REVIEWER_REFERENCE_LENGTH = 8;

export async function writeDecisionLog(
  flow: PageFlow,
  { locale, decisions, version, threads }: CertificateContent,
): Promise<void> {
  const t = getTranslator(locale, 'exports');
  const translateSignOff = getTranslator(locale, 'signOff');
  const lines = describeDecisionLog(getTranslator(locale, 'viewer'), decisions);
  await flow.writeHeading(translateSignOff('log.title'));

  for (const { entry, description, supersededLabel } of lines.toReversed()) {
    const heading = `${entry.sequence}. ${description}`;
    flow.reserveHeight(MIN_ENTRY_HEIGHT);
    await flow.writeText(
      supersededLabel ? `${heading} · ${supersededLabel}` : heading,
      {
        ...TEXT_STYLES.strong,
        color: supersededLabel ? INKS.secondary : INKS.text,
      },
    );
    flow.moveDown(3);
    const source = t(`enteredBy.${entry.authorType}`, {
      reference: entry.authorId.slice(0, REVIEWER_REFERENCE_LENGTH),
    });
    const fields = [
      { label: t('time'), value: formatTimestamp(entry.createdAt, locale) },
      { label: t('enteredBy.label'), value: source },
      ...describeEvidence(translateSignOff, entry, version.pageCount, threads),
    ];
    if (entry.note) {
      fields.push({ label: t('note'), value: entry.note });
    }
    for (const field of fields) {
      await flow.writeField(field);
    }
    flow.moveDown(8);
  }
}
