import { screen } from '@testing-library/react-native';
import { buildComparison } from '../../support/comparisons';
import {
  buildAnnotation,
  buildComment,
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
  type TestServices,
} from '../support/renderApp';
import { serveComparisons } from './serveComparisons';

const CHANGE_AT_MARK = { x: 0.2, y: 0.2, w: 0.05, h: 0.05 };
const CHANGE_ELSEWHERE = { x: 0.8, y: 0.8, w: 0.05, h: 0.05 };
const NO_UNREQUESTED_CHANGES = 'Nothing changed outside the marked spots.';

function createServices(change = CHANGE_AT_MARK) {
  const services = createTestServices({
    records: {
      ...buildProof({ versionCount: 2 }),
      annotations: [buildAnnotation()],
      comments: [buildComment()],
    },
  });
  serveComparisons(services, [buildComparison([change])]);
  return services;
}

function openFixCheck(services: TestServices, versionNumber = 2) {
  renderApp(
    services,
    `files/${FILE_ID}/versions/${getVersionId(versionNumber)}/fix-check`,
  );
}

test('marks a request whose marked area changed', async () => {
  openFixCheck(createServices());
  expect(await screen.findByText('Changed here')).toBeOnTheScreen();
  expect(screen.getByText(NO_UNREQUESTED_CHANGES)).toBeOnTheScreen();
});

test('lists a change elsewhere as unrequested', async () => {
  openFixCheck(createServices(CHANGE_ELSEWHERE));
  expect(await screen.findByText('Not changed')).toBeOnTheScreen();
  expect(screen.getByText('Page 1 · Change 1 of 1')).toBeOnTheScreen();
});

test('claims no outcome when the comparison failed', async () => {
  const services = createServices();
  services.backend.failOperation('compareVersions', 'rate-limited');
  openFixCheck(services);
  await findButton('Retry');
  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
  expect(screen.queryByText(NO_UNREQUESTED_CHANGES)).toBeNull();
});

test('resolves a thread from the list', async () => {
  const services = createServices();
  const setThreadResolved = services.backend.handleOperation(
    'setThreadResolved',
    () => null,
  );
  openFixCheck(services);
  await pressButton('Resolve');
  expect(setThreadResolved).toHaveBeenCalledWith({
    threadId: THREAD_ID,
    resolved: true,
  });
});

test('disables Resolve while offline', async () => {
  const services = createServices();
  openFixCheck(services);
  await screen.findByText('Changed here');
  setOnline(services, false);
  expect(await findButton('Resolve')).toBeDisabled();
});

test('has nothing to check on the first version', async () => {
  openFixCheck(createServices(), 1);
  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
