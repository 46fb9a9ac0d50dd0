import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../../core/errors';
import {
  buildDecision,
  buildFile,
  buildProof,
  FILE_ID,
  getVersionId,
} from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { selectOption } from './viewerSupport';

const rejection = buildDecision({ action: 'rejected', note: 'Wrong date' });

async function openFileDetail(records = {}) {
  const services = createTestServices({
    records: { ...buildProof(), decisions: [rejection], ...records },
  });
  renderApp(services, `files/${FILE_ID}`);
  await screen.findByTestId('decision-card');
  return services;
}

async function startRecording() {
  await pressButton('Record a decision');
  fireEvent.changeText(screen.getByLabelText('Who decided?'), ' Ben  Ortiz ');
}

async function expectActionsDisabled() {
  expect(await findButton('Set aside')).toBeDisabled();
  expect(await findButton('Record a decision')).toBeDisabled();
}

it('shows who said what, when and why', async () => {
  await openFileDetail();
  await screen.findByText('Wrong date');
  expect(screen.getByTestId('decision-card')).toHaveTextContent(
    /Rejected by Reviewer AMar 1[01], 2026.*Wrong date/,
  );
});

it('records a decision received elsewhere, after showing its statement', async () => {
  const { backend } = await openFileDetail();
  const recordDecision = backend.handleOperation('recordExternalDecision');
  await startRecording();
  expect(
    screen.getByText(
      'I confirm that Ben Ortiz approved version 1 of “Coffee box” outside Inkpass.',
    ),
  ).toBeOnTheScreen();
  await pressButton('Record approval');
  expect(recordDecision).toHaveBeenCalledWith(
    expect.objectContaining({
      versionId: getVersionId(1),
      verdict: 'approved',
      deciderName: 'Ben Ortiz',
      locale: 'en',
    }),
  );
});

it('requires a reason for a recorded rejection', async () => {
  await openFileDetail();
  await startRecording();
  await selectOption('Rejected');
  await pressButton('Record rejection');
  expect(
    await screen.findByText('Add a note that gives the reason.'),
  ).toBeOnTheScreen();
});

it('reuses the clientId only for an unchanged retry', async () => {
  const { backend } = await openFileDetail();
  const recordDecision = backend.handleOperation('recordExternalDecision', () =>
    Promise.reject(new AppError('unavailable', 'Timed out')),
  );
  async function submitAndFail() {
    await pressButton('Record approval');
    await screen.findByText(/can't be reached/);
  }
  await startRecording();
  await submitAndFail();
  await submitAndFail();
  fireEvent.changeText(screen.getByLabelText('Who decided?'), 'Carla');
  await submitAndFail();

  const [first, retry, changed] = recordDecision.mock.calls.map(
    ([input]) => input.clientId,
  );
  expect([retry, changed]).toEqual([first, expect.not.stringContaining(first)]);
});

it('submits the version that the statement names, even if a newer one arrives', async () => {
  const { backend } = await openFileDetail();
  const recordDecision = backend.handleOperation('recordExternalDecision');
  await startRecording();
  backend.putRecords(buildProof({ versionCount: 2 }));
  await screen.findByText('No decision yet');
  await pressButton('Record approval');
  expect(recordDecision).toHaveBeenCalledWith(
    expect.objectContaining({ versionId: getVersionId(1) }),
  );
});

it('sets a rejection aside once a reason is given', async () => {
  const { backend } = await openFileDetail();
  const setAside = backend.handleOperation('setRejectionAside');
  await pressButton('Set aside');
  await pressButton('Set the rejection aside');
  await screen.findByText('Add a note that gives the reason.');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Withdrawn by phone');
  await pressButton('Set the rejection aside');
  expect(setAside.mock.calls).toEqual([
    [
      expect.objectContaining({
        decisionId: rejection.id,
        note: 'Withdrawn by phone',
      }),
    ],
  ]);
});

it('disables both actions offline', async () => {
  const services = await openFileDetail();
  expect(await findButton('Set aside')).toBeEnabled();
  setOnline(services, false);
  await expectActionsDisabled();
});

it('disables both actions while a version is processing', async () => {
  await openFileDetail({ files: [buildFile({ status: 'processing' })] });
  await expectActionsDisabled();
});

it('disables both actions on an earlier version', async () => {
  await openFileDetail(buildProof({ versionCount: 2 }));
  await pressButton(/Version 2$/);
  await selectOption(/^Version 1/);
  await expectActionsDisabled();
});
