import { screen } from '@testing-library/react-native';
import { AppError } from '../../../core/errors';
import {
  buildDecision,
  buildProof,
  buildVersion,
  FILE_ID,
  getVersionId,
} from '../support/records';
import {
  createTestServices,
  pressButton,
  renderApp,
  setOnline,
} from '../support/renderApp';

const PICKED_FILE = { uri: 'file:///copy', name: 'final.pdf', sizeBytes: 10 };
const APPROVED_VERDICT = 'Yes, this is the approved file';

async function checkFile(sha256: string) {
  const decisions = ['approved', 'rejected', 'pending', 'approved'] as const;
  const services = createTestServices({
    records: {
      ...buildProof({ versionCount: decisions.length }),
      versions: decisions.map((decision, index) =>
        buildVersion({
          number: index + 1,
          sha256: `digest-${index + 1}`,
          decision,
        }),
      ),
      decisions: [buildDecision({ versionId: getVersionId(4) })],
    },
  });
  services.filePicker.pickFile.mockResolvedValue({
    status: 'picked',
    file: PICKED_FILE,
  });
  services.filePicker.computeSha256.mockResolvedValue(sha256);
  renderApp(services, `files/${FILE_ID}/verify`);
  await pressButton('Pick a file');
  await screen.findByText(PICKED_FILE.name);
  return services;
}

test.each([
  ['digest-1', 'Approved, but a newer version exists'],
  ['digest-2', 'No, this file was rejected'],
  ['digest-3', "This file hasn't been approved"],
  ['digest-4', APPROVED_VERDICT],
  ['unknown', 'No, this file matches no version'],
])('answers a file with %s: %s', async (sha256, verdict) => {
  await checkFile(sha256);

  expect(screen.getByText(verdict)).toBeOnTheScreen();
});

test('names the matching version and who decided it', async () => {
  await checkFile('digest-4');

  expect(screen.getByText(/identical to version 4/)).toBeOnTheScreen();
  expect(await screen.findByText('Approved by Reviewer A')).toBeOnTheScreen();
});

test('deletes its copy of the picked file', async () => {
  const { filePicker } = await checkFile('digest-4');

  expect(filePicker.deleteCopy).toHaveBeenCalledWith(PICKED_FILE);
});

test('clears the previous verdict when the next file cannot be read', async () => {
  const { filePicker } = await checkFile('digest-4');
  filePicker.pickFile.mockRejectedValue(
    new AppError('pick-failed', 'Copy failed'),
  );

  await pressButton('Check another file');

  expect(await screen.findByText(/couldn't be read/)).toBeOnTheScreen();
  expect(screen.queryByText(APPROVED_VERDICT)).toBeNull();
});

test('warns offline that the verdict may be out of date', async () => {
  setOnline(await checkFile('digest-4'), false);

  expect(
    await screen.findByText(/record saved on this device/),
  ).toBeOnTheScreen();
});
