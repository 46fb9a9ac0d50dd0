import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { PageComparison } from '../../../core/records/comparisons';
import { buildComparison } from '../../support/comparisons';
import {
  buildPage,
  buildProof,
  buildVersion,
  FILE_ID,
  getVersionId,
} from '../support/records';
import {
  createTestServices,
  pressButton,
  renderApp,
  type TestServices,
} from '../support/renderApp';
import { selectOption } from '../viewer/viewerSupport';
import { serveComparisons } from './serveComparisons';

const CHANGES = [0.1, 0.4, 0.7].map(y => ({ x: 0.1, y, w: 0.1, h: 0.1 }));

function createServices(comparisons: PageComparison[], versionCount = 2) {
  const services = createTestServices({
    records: buildProof({ versionCount, pageCount: comparisons.length }),
  });
  return { services, compareVersions: serveComparisons(services, comparisons) };
}

async function openCompare(services: TestServices) {
  renderApp(services, `files/${FILE_ID}/compare`);
  const layout = { width: 390, height: 500 };
  for (const viewport of await screen.findAllByTestId('page-viewport', {
    includeHiddenElements: true,
  })) {
    await act(async () =>
      fireEvent(viewport, 'layout', { nativeEvent: { layout } }),
    );
  }
}

test('asks for a second version when only one is ready', async () => {
  const records = buildProof();
  records.versions.push(buildVersion({ number: 2, renderState: 'processing' }));
  renderApp(createTestServices({ records }), `files/${FILE_ID}/compare`);
  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('draws the mask over B in highlight mode only', async () => {
  await openCompare(createServices([buildComparison(CHANGES)]).services);
  expect(
    await within(screen.getByTestId('version-pane-2')).findByLabelText(
      'Changed areas',
    ),
  ).toBeOnTheScreen();

  await selectOption('Side by side');
  expect(screen.queryByLabelText('Changed areas')).toBeNull();
});

test('flips from B to A', async () => {
  await openCompare(createServices([buildComparison(CHANGES)]).services);
  expect(screen.queryByTestId('version-pane-1')).toBeNull();

  await pressButton('Show version 1');
  expect(screen.getByTestId('version-pane-1')).toBeVisible();
});

test('counts the changes and steps through them', async () => {
  await openCompare(createServices([buildComparison(CHANGES)]).services);
  expect(await screen.findByText('3 changes on this page')).toBeOnTheScreen();

  await pressButton('Previous change');
  expect(screen.getByText('Change 3 of 3')).toBeOnTheScreen();
});

test('describes a moved and resized page in words', async () => {
  const comparison = buildComparison([], {
    shift: { x: 8.5, y: -2.8, unit: 'pt' },
    resize: {
      unit: 'pt',
      sizeA: { width: 419.5, height: 595.3 },
      sizeB: { width: 595.3, height: 841.9 },
      artworkScale: 1.414,
    },
  });
  await openCompare(createServices([comparison]).services);

  expect(
    await screen.findByText('The whole page moved 3 mm right and 1 mm up.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(
      'The page size changed from 148 × 210 mm to 210 × 297 mm.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('The artwork was scaled to 141%.')).toBeOnTheScreen();
  expect(screen.queryByText(/No changes/)).toBeNull();
});

test('compares the first page alone, then the others in batches', async () => {
  const comparisons = [
    ...Array(5).fill(buildComparison()),
    buildComparison(CHANGES),
  ];
  const { services, compareVersions } = createServices(comparisons);
  await openCompare(services);

  await screen.findByRole('tab', { name: 'Page 6 of 6, Changed' });
  expect(
    compareVersions.mock.calls.map(([input]) => input.pageIndexes),
  ).toEqual([[0], [1, 2, 3, 4], [5]]);
});

test('shows the page-count notice and marks the added page', async () => {
  const { services } = createServices([buildComparison()]);
  services.backend.putRecords({
    versions: [buildVersion({ number: 2, pageCount: 2 })],
    pages: [buildPage({ versionId: getVersionId(2), index: 1 })],
  });
  serveComparisons(services, [
    buildComparison(),
    buildComparison([], { status: 'added' }),
  ]);
  await openCompare(services);

  expect(
    screen.getByText('Page counts differ: 1 in version 1, 2 in version 2.'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('tab', { name: 'Page 2 of 2, Added' }),
  ).toBeOnTheScreen();
});

test('compares any two picked versions', async () => {
  const { services, compareVersions } = createServices([buildComparison()], 3);
  await openCompare(services);
  await pressButton('Before: Version 2');
  await selectOption(/Version 1/);

  await screen.findByText('No changes on this page');
  expect(compareVersions).toHaveBeenLastCalledWith({
    versionAId: getVersionId(1),
    versionBId: getVersionId(3),
    pageIndexes: [0],
  });
});

test('a failed comparison gives no result until it is retried', async () => {
  const { services } = createServices([buildComparison()]);
  services.backend.failOperation('compareVersions', 'rate-limited');
  await openCompare(services);
  expect(await screen.findByText('Not compared yet')).toBeOnTheScreen();

  serveComparisons(services, [buildComparison()]);
  await pressButton('Retry');
  expect(await screen.findByText('No changes on this page')).toBeOnTheScreen();
});
