import {
  getStandingDecisions,
  summarizeDecisions,
} from '../../../../core/decisions';
import { isOfficeKind } from '../../../../core/fileKinds';
import type { EpochMillis } from '../../../../core/records/base';
import { describeDecision } from '../../../../core/threads/descriptions';
import { getTranslator } from '../../translations';
import type { CertificateContent } from '../exportContent';
import { formatTimestamp } from './formatTimestamp';
import type { PageFlow } from './pageFlow';
import { INKS, TEXT_STYLES } from './styles';

async function writeOutcome(
  flow: PageFlow,
  { locale, decisions, version, latestVersionNo }: CertificateContent,
): Promise<void> {
  const t = getTranslator(locale, 'viewer');
  const { decision } = summarizeDecisions(decisions);
  await flow.writeText(t(`status.${decision}`, { ns: 'common' }), {
    ...TEXT_STYLES.heading,
    size: 18,
    color: INKS[decision],
  });
  for (const entry of getStandingDecisions(decisions)) {
    const time = formatTimestamp(entry.createdAt, locale);
    await flow.writeText(
      `${describeDecision(t, entry)} · ${time}`,
      TEXT_STYLES.body,
    );
  }
  if (latestVersionNo > version.number) {
    await flow.writeText(
      t('superseded', { ns: 'signOff', number: latestVersionNo }),
      { ...TEXT_STYLES.body, color: INKS.pending },
    );
  }
}

export async function writeSummary(
  flow: PageFlow,
  content: CertificateContent,
  issuedAt: EpochMillis,
): Promise<void> {
  const { locale, fileName, version } = content;
  const t = getTranslator(locale, 'exports');
  await flow.writeText('Inkpass', {
    ...TEXT_STYLES.strong,
    color: INKS.secondary,
  });
  await flow.writeText(t('title'), TEXT_STYLES.title);
  flow.moveDown(14);
  await writeOutcome(flow, content);
  flow.moveDown(16);

  const original = t('originalSummary', {
    kind: version.kind?.toUpperCase(),
    byteCount: version.sizeBytes.toLocaleString(locale),
  });
  const fields = [
    { label: t('file'), value: fileName },
    { label: t('version'), value: String(version.number) },
    { label: t('original'), value: original },
    { label: t('pages'), value: String(version.pageCount) },
    { label: t('uploaded'), value: formatTimestamp(version.createdAt, locale) },
    { label: t('issued'), value: formatTimestamp(issuedAt, locale) },
  ];
  for (const field of fields) {
    await flow.writeField(field);
  }
  await flow.writeField(
    { label: t('fingerprint', { ns: 'signOff' }), value: version.sha256 ?? '' },
    TEXT_STYLES.digest,
  );

  const notes: string[] = [
    t('notes.names'),
    t('notes.record'),
    t('notes.fingerprint'),
  ];
  if (isOfficeKind(version.kind)) {
    notes.push(t('notes.converted'));
  }
  flow.moveDown(6);
  await flow.writeText(notes.join(' '), TEXT_STYLES.caption);
}
