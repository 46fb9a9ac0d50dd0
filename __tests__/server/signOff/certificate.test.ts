import sharp from 'sharp';
import { createClientId } from '../../../core/clientId';
import { LOCALES, type Locale } from '../../../core/i18n/locales';
import { resources } from '../../../core/i18n/resources';
import type { OperationInput } from '../../../core/operations';
import { createSolidImage } from '../../../dev/fixtures/images';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { rasterizePage, readPageTexts } from '../../../dev/poppler';
import { expectValidPdf } from '../../support/qpdf';
import { setUpBackend } from '../../support/setUpBackend';
import { startReview } from '../../support/startReview';
import { addComment, fetchDownload } from './support';

const backend = setUpBackend();

async function startSignOff(bytes?: Uint8Array) {
  const review = await startReview(backend, bytes);
  const versionId = review.proof.version.id;
  const input = { versionId, locale: 'en' } as const;
  const submitDecision = (
    overrides: Partial<OperationInput<'submitDecision'>> = {},
    reviewer = review.reviewer,
  ) =>
    reviewer.call('submitDecision', {
      ...input,
      clientId: createClientId(),
      verdict: 'approved',
      note: '',
      openedPageIndexes: [0],
      ...overrides,
    });
  const downloadPdf = async (locale: Locale = 'en') =>
    fetchDownload(
      await review.owner.call('exportCertificate', { versionId, locale }),
    );
  const readText = async (locale?: Locale) =>
    readPageTexts(await downloadPdf(locale)).join(' ');
  return { ...review, versionId, input, submitDecision, downloadPdf, readText };
}

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  test('states the fingerprint, the statement and the pages opened', async () => {
    const { proof, submitDecision, readText } = await startSignOff(
      await createTextPdf(4),
    );
    await submitDecision({ openedPageIndexes: [0, 1, 3] });

    const text = await readText();

    expect(text).toContain(proof.version.sha256);
    expect(text).toContain('I approve version 1 of “Carton” as shown.');
    expect(text).toContain('Pages opened 3 of 4 (p. 1–2, 4)');
    expect(text).toContain('Names are self-declared');
  });

  test('shows the artwork', async () => {
    const redImage = await createSolidImage('red').png().toBuffer();
    const { submitDecision, downloadPdf } = await startSignOff(redImage);
    await submitDecision();

    const { channels } = await sharp(
      rasterizePage(await downloadPdf(), 0),
    ).stats();

    expect(channels[0].mean - channels[1].mean).toBeGreaterThan(10);
  });

  test('keeps a comment that was open at the decision and resolved later', async () => {
    const { owner, reviewer, versionId, submitDecision, readText } =
      await startSignOff();
    const { threadId } = await addComment(
      reviewer,
      versionId,
      'Logo too small',
    );
    await submitDecision();
    await owner.call('setThreadResolved', { threadId, resolved: true });

    const text = await readText();

    expect(text).toContain('Open comments 1 (no. 1)');
    expect(text).toMatch(
      /Comment 1 · Whole file · Resolved later .* Logo too small/,
    );
  });

  test("attributes the owner's entries to the owner", async () => {
    const { owner, input, readText } = await startSignOff();
    await owner.call('recordExternalDecision', {
      ...input,
      clientId: createClientId(),
      verdict: 'approved',
      note: '',
      deciderName: 'Maria',
    });

    const text = await readText();

    expect(text).toContain('recorded an approval by Maria');
    expect(text).toContain('Entered by The file owner');
  });

  test('says when a newer version exists', async () => {
    const { addVersion, submitDecision, readText } = await startSignOff();
    await submitDecision();
    await addVersion();

    expect(await readText()).toContain('Version 2 has since replaced');
  });

  test('prints names, emoji and markup as typed', async () => {
    const name = 'Ґалина Żółć Œuvre Größe Núñez 李明 한글';
    const note = '<b>OK</b> 👍 (50% \\ off) {{name}} $t(title)';
    const { proof, submitDecision, downloadPdf, readText } =
      await startSignOff();
    await submitDecision({ note }, await backend.createReviewer(proof, name));

    const text = await readText();

    expect(text).toContain(`Approved by ${name}`);
    expect(text).toContain(note);
    await expectValidPdf(await downloadPdf());
  });

  test('wraps a long word without losing a character', async () => {
    const { submitDecision, readText } = await startSignOff();
    await submitDecision({ note: 'Щ'.repeat(2000) });

    expect((await readText()).match(/Щ/g)).toHaveLength(2000);
  });

  test('is written in the requested language', async () => {
    const { submitDecision, readText } = await startSignOff();
    await submitDecision();

    for (const locale of LOCALES) {
      expect(await readText(locale)).toContain(resources[locale].exports.title);
    }
  });
});

describe('storage', () => {
  test('builds an unchanged certificate once', async () => {
    const { submitDecision, downloadPdf } = await startSignOff();
    await submitDecision();
    const runTask = jest.spyOn(backend.services, 'runTask');

    await downloadPdf();
    await downloadPdf();

    expect(runTask).toHaveBeenCalledTimes(1);
  });

  test('includes a change of mind made after an earlier export', async () => {
    const { submitDecision, downloadPdf, readText } = await startSignOff();
    await submitDecision();
    await downloadPdf();

    await submitDecision({ verdict: 'rejected', note: 'Wrong date' });

    expect(await readText()).toMatch(
      /1\. Approved by Reviewer A · Changed later .* 2\. Rejected by Reviewer A .* Wrong date/,
    );
  });
});

describe('access', () => {
  test('is granted to a reviewer who decided', async () => {
    const { reviewer, input, submitDecision } = await startSignOff();
    await submitDecision();

    expect(await reviewer.call('exportCertificate', input)).toMatchObject({
      fileName: 'Carton v1 certificate.pdf',
      mime: 'application/pdf',
    });
  });

  test('is denied to a reviewer who did not decide, even under the same name', async () => {
    const { proof, input, submitDecision } = await startSignOff();
    await submitDecision();
    const otherReviewer = await backend.createReviewer(proof, 'Reviewer A');

    await expect(
      otherReviewer.call('exportCertificate', input),
    ).rejects.toMatchObject({ code: 'no-decision' });
  });

  test('is denied before the first decision', async () => {
    const { owner, input } = await startSignOff();

    await expect(owner.call('exportCertificate', input)).rejects.toMatchObject({
      code: 'no-decision',
    });
  });

  test.each(['exportCertificate', 'exportFeedback', 'getOriginal'] as const)(
    'to %s is denied to another owner',
    async operationName => {
      const { input } = await startSignOff();
      const otherOwner = await backend.createOwner();

      await expect(otherOwner.call(operationName, input)).rejects.toMatchObject(
        { code: 'not-found' },
      );
    },
  );
});
