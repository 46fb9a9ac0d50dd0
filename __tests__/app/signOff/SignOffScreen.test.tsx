import { act, screen } from '@testing-library/react-native';
import { AppError } from '../../../core/errors';
import type { TestRecords } from '../support/inMemoryDatabase';
import {
  buildComment,
  buildDecision,
  buildProof,
  FILE_ID,
  getVersionId,
  THREAD_ID,
} from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  setOnline,
} from '../support/renderApp';

const DOWNLOAD = {
  url: 'https://media.example.com/export',
  fileName: 'Coffee box.pdf',
  mime: 'application/pdf',
};
const DECIDED = {
  comments: [buildComment()],
  decisions: [buildDecision({ openThreadIds: [THREAD_ID] })],
};

async function openSignOff(records: TestRecords = {}) {
  const services = createTestServices({
    records: { ...buildProof({ pageCount: 3 }), ...records },
  });
  renderApp(services, `files/${FILE_ID}/versions/${getVersionId(1)}/sign-off`);
  await screen.findByText('Decision record');
  return services;
}

test('shows what a decision recorded', async () => {
  await openSignOff(DECIDED);

  expect(
    screen.getByText('I approve version 1 of “Coffee box” as shown.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(DECIDED.decisions[0].sha256)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 (p. 1)')).toBeOnTheScreen();
  expect(screen.getByText('1 (no. 1)')).toBeOnTheScreen();
});

test('enables the certificate when the first decision arrives', async () => {
  const { backend } = await openSignOff();
  expect(await findButton('Share certificate')).toBeDisabled();

  act(() => backend.putRecords(DECIDED));

  await screen.findByText('Approved by Reviewer A');
  expect(await findButton('Share certificate')).toBeEnabled();
});

test.each([
  [/Share certificate/, 'exportCertificate'],
  [/Export feedback/, 'exportFeedback'],
  [/Get the original/, 'getOriginal'],
] as const)('%s opens the share sheet', async (label, operationName) => {
  const { backend, shareSheet } = await openSignOff(DECIDED);
  backend.handleOperation(operationName, () => DOWNLOAD);

  await pressButton(label);

  expect(shareSheet.shareDownload).toHaveBeenCalledWith(DOWNLOAD);
});

test('reports a download that fails after the export succeeded', async () => {
  const { backend, shareSheet } = await openSignOff(DECIDED);
  backend.handleOperation('exportCertificate', () => DOWNLOAD);
  shareSheet.shareDownload.mockRejectedValue(
    new AppError('unavailable', 'HTTP 503'),
  );

  await pressButton('Share certificate');

  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
});

test('disables downloads offline', async () => {
  setOnline(await openSignOff(DECIDED), false);

  for (const label of [
    /Share certificate/,
    /Export feedback/,
    /Get the original/,
  ]) {
    expect(await findButton(label)).toBeDisabled();
  }
});
