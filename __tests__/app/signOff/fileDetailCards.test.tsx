import { act, screen } from '@testing-library/react-native';
import type { Page, Version } from '../../../core/records/proofs';
import {
  buildFile,
  buildPage,
  buildVersion,
  CREATED_AT,
  FILE_ID,
  getVersionId,
  OWNER_ID,
} from '../support/records';
import {
  createTestServices,
  pressButton,
  renderApp,
} from '../support/renderApp';

const printFacts = {
  trimSize: { widthPt: 595.28, heightPt: 841.89 },
  bleedPt: 8.5,
  lowResolutionImages: [
    { dpi: 72, bounds: { x: 0.25, y: 0.5, w: 0.5, h: 0.25 } },
  ],
  unembeddedFonts: ['Futura'],
  spotInks: ['PANTONE 186 C'],
  hasOverprint: true,
  usesCmyk: true,
};

async function openFileDetail(
  page: Partial<Page> = {},
  version: Partial<Version> = {},
) {
  const services = createTestServices({
    records: {
      files: [buildFile()],
      versions: [buildVersion(version)],
      pages: [buildPage(page)],
    },
  });
  renderApp(services, `files/${FILE_ID}`);
  await screen.findByText('Print check');
  return services;
}

function buildView(index: number) {
  return {
    id: `view-${index}`,
    ownerId: OWNER_ID,
    fileId: FILE_ID,
    versionId: getVersionId(1),
    reviewerId: `reviewer-${index}`,
    reviewerName: `Client ${index}`,
    openedPageIndexes: [0],
    firstOpenedAt: CREATED_AT,
    lastOpenedAt: CREATED_AT + index,
  };
}

describe('print check', () => {
  test('lists the facts of a press PDF', async () => {
    await openFileDetail({ printFacts });

    for (const fact of [
      '210 × 297 mm',
      '3 mm',
      'Futura',
      'PANTONE 186 C',
      'Used, and previewed',
    ]) {
      expect(screen.getByText(fact)).toBeOnTheScreen();
    }
  });

  test('warns only about the facts that are risks', async () => {
    await openFileDetail({ printFacts });

    expect(screen.getByText(/Embed the fonts/)).toBeOnTheScreen();
    expect(screen.queryByText(/after trimming/)).toBeNull();
  });

  test('outlines a low-resolution picture on its page', async () => {
    await openFileDetail({ printFacts });

    await pressButton('72 dpi on page 1');

    expect(screen.getByTestId('image-outline')).toHaveStyle({
      left: '25%',
      top: '50%',
      width: '50%',
      height: '25%',
    });
  });

  test('does not mention bleed for a screen image', async () => {
    await openFileDetail({ physicalSize: null }, { kind: 'png' });

    expect(screen.getByText('No print size set')).toBeOnTheScreen();
    expect(screen.queryByText('Bleed')).toBeNull();
  });
});

describe('viewers', () => {
  test('lists a reviewer as soon as they open the version', async () => {
    const { backend } = await openFileDetail();
    await screen.findByText('Nobody has opened this version');

    act(() => backend.putRecords({ versionViews: [buildView(1)] }));

    expect(await screen.findByText('Client 1')).toBeOnTheScreen();
  });

  test('shows the earliest visits only on request', async () => {
    const { backend } = await openFileDetail();
    act(() =>
      backend.putRecords({ versionViews: [1, 2, 3, 4].map(buildView) }),
    );
    await screen.findByText('Client 4');
    expect(screen.queryByText('Client 1')).toBeNull();

    await pressButton('Show more (1)');

    expect(screen.getByText('Client 1')).toBeOnTheScreen();
  });
});
