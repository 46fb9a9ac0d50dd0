import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { AppError } from '../../../core/errors';
import { MARK_STROKE_WIDTH } from '../../../core/geometry/markPaths';
import { markColors } from '../../../core/theme';
import {
  buildAnnotation,
  buildComment,
  buildDecision,
  buildPage,
  buildProof,
  createTestId,
  getVersionId,
  OWNER_ID,
  THREAD_ID,
} from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  setOnline,
} from '../support/renderApp';
import {
  dragOnPage,
  FITTED_FRAME,
  openViewer,
  selectOption,
} from './viewerSupport';

const ownerAuthor = {
  authorType: 'owner',
  authorId: OWNER_ID,
  authorName: 'North Studio',
} as const;
const AT_THREAD = `?threadId=${THREAD_ID}`;

function createServices(records = {}) {
  return createTestServices({
    records: {
      ...buildProof({ pageCount: 5 }),
      comments: [buildComment()],
      annotations: [buildAnnotation()],
      ...records,
    },
  });
}

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function waitForRemoval(text: string) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

beforeEach(() => setWindowSize(390, 844));

it("maps strokes onto the page through the native group's matrix and inherited width", async () => {
  await openViewer(createServices());
  const path = await screen.findByTestId('mark-strokes', {
    includeHiddenElements: true,
  });
  const group = screen.root
    .findAll(node => Array.isArray(node.props.matrix))
    .at(-1)!;
  const scale = FITTED_FRAME.w / buildPage().width;

  expect(group.props).toMatchObject({
    matrix: [scale, 0, 0, scale, FITTED_FRAME.x, FITTED_FRAME.y].map(value =>
      expect.closeTo(value),
    ),
    strokeWidth: expect.closeTo(MARK_STROKE_WIDTH / scale),
    propList: ['strokeWidth'],
  });
  expect(path.props.propList).toEqual(['stroke']);
});

describe('threads', () => {
  it('opens a thread from its pin', async () => {
    await openViewer(createServices());
    expect(screen.queryByText('Logo too small')).not.toBeOnTheScreen();
    await pressButton('Comment 1');
    expect(screen.getByText('Logo too small')).toBeOnTheScreen();
  });

  it("opens at the route's thread, on its page", async () => {
    await openViewer(
      createServices({ annotations: [buildAnnotation({ pageIndex: 2 })] }),
      AT_THREAD,
    );
    expect(await screen.findByText('Logo too small')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Page 3')).toBeOnTheScreen();
  });

  it('always lists threads on a wide screen', async () => {
    setWindowSize(1024, 768);
    await openViewer(createServices());
    expect(await screen.findByText('Logo too small')).toBeOnTheScreen();
  });

  it('moves a resolved thread to the Resolved filter', async () => {
    const services = createServices();
    services.backend.handleOperation(
      'setThreadResolved',
      ({ threadId, resolved }) =>
        services.backend.updateRecord('comments', threadId, { resolved }),
    );
    await openViewer(services, AT_THREAD);
    await pressButton('Resolve');
    await findButton('Reopen');
    await pressButton('All comments');
    expect(screen.getByText('No open comments')).toBeOnTheScreen();
    await selectOption('Resolved 1');
    expect(screen.getByText('Logo too small')).toBeOnTheScreen();
  });

  it('closes the sheet when its handle is dragged down', async () => {
    await openViewer(createServices(), AT_THREAD);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.END, translationY: 120 },
      ]),
    );
    await findButton('Comments');
    expect(screen.queryByTestId('thread-panel')).not.toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes the sheet, not the screen, on the back button', async () => {
      await openViewer(createServices(), AT_THREAD);
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.queryByTestId('thread-panel')).not.toBeOnTheScreen();
      expect(screen.getByTestId('page-viewport')).toBeOnTheScreen();
    });
  }

  it('hides the marks', async () => {
    await openViewer(createServices());
    await findButton('Comment 1');
    await pressButton('Hide marks');
    expect(screen.queryByTestId('pin-1')).not.toBeOnTheScreen();
  });

  it('keeps a typed reply when its thread is deleted', async () => {
    const services = createServices();
    await openViewer(services, AT_THREAD);
    await typeText('Reply', 'Half a thought');
    services.backend.deleteRecord('comments', THREAD_ID);
    await waitFor(() =>
      expect(screen.getByLabelText('Comment')).toHaveDisplayValue(
        'Half a thought',
      ),
    );
  });
});

describe('sending', () => {
  it('sends the mark that remains after an undo, in the selected color', async () => {
    const services = createServices();
    const addComment = services.backend.handleOperation('addComment');
    await openViewer(services, '?pageIndex=1');
    await selectOption('Box');
    await dragOnPage({ x: 0.2, y: 0.3 }, { x: 0.6, y: 0.4 });
    await dragOnPage({ x: 0.7, y: 0.7 }, { x: 0.9, y: 0.9 });
    await pressButton('Undo');
    await pressButton('Color');
    await selectOption('Blue');
    await typeText('Comment', 'Bleed is missing');
    await pressButton('Send');

    expect(addComment.mock.calls[0][0].target.mark).toEqual({
      kind: 'box',
      pageIndex: 1,
      color: markColors.blue,
      geometry: {
        x: expect.closeTo(0.2),
        y: expect.closeTo(0.3),
        w: expect.closeTo(0.4),
        h: expect.closeTo(0.1),
      },
    });
  });

  it('shows a reply at once, and only once when its record arrives', async () => {
    const services = createServices();
    const addComment = services.backend.handleOperation(
      'addComment',
      () => new Promise(() => {}),
    );
    await openViewer(services, AT_THREAD);
    await typeText('Reply', 'Will do');
    await pressButton('Send');
    expect(screen.getByText('Will do')).toBeOnTheScreen();

    const { clientId, body } = addComment.mock.calls[0][0];
    services.backend.putRecords({
      comments: [
        buildComment({
          ...ownerAuthor,
          id: createTestId(9),
          threadId: THREAD_ID,
          clientId,
          body,
        }),
      ],
    });
    await waitForRemoval('Sending…');
    expect(screen.getAllByText('Will do')).toHaveLength(1);
  });

  it('retries a failed comment with the same clientId', async () => {
    const services = createServices();
    const addComment = services.backend.handleOperation('addComment', () =>
      Promise.reject(new AppError('unavailable', 'Timed out')),
    );
    await openViewer(services);
    await pressButton('Comments');
    await typeText('Comment', 'Looks good overall');
    await pressButton('Send');
    await pressButton('Retry');

    const [[firstInput], [secondInput]] = addComment.mock.calls;
    expect(firstInput.target).toEqual({ type: 'file' });
    expect(secondInput).toEqual(firstInput);
  });

  it('explains why an overlong comment cannot be sent', async () => {
    await openViewer(createServices(), AT_THREAD);
    await typeText('Reply', 'a'.repeat(2001));
    expect(
      screen.getByText(/over the limit of 2,000 characters/),
    ).toBeOnTheScreen();
    expect(await findButton('Send')).toBeDisabled();
  });
});

describe("the owner's comment", () => {
  const comments = [buildComment(ownerAuthor)];

  it('can be edited', async () => {
    const services = createServices({ comments });
    const editComment = services.backend.handleOperation('editComment');
    await openViewer(services, AT_THREAD);
    await pressButton('Edit');
    await typeText('Edit comment', 'Logo too large');
    await pressButton('Save');
    expect(editComment).toHaveBeenCalledWith({
      commentId: THREAD_ID,
      body: 'Logo too large',
    });
  });

  it('is deleted only after a confirmation', async () => {
    const services = createServices({ comments });
    const deleteComment = services.backend.handleOperation('deleteComment');
    await openViewer(services, AT_THREAD);
    await pressButton('Delete');
    expect(deleteComment).not.toHaveBeenCalled();
    await pressButton('Delete');
    expect(deleteComment).toHaveBeenCalledWith({ commentId: THREAD_ID });
  });

  it('becomes immutable when a decision arrives', async () => {
    const services = createServices({ comments });
    await openViewer(services, AT_THREAD);
    await findButton('Edit');
    services.backend.updateRecord('versions', getVersionId(1), {
      decision: 'approved',
      decisionCount: 1,
    });
    await findButton('Decision: Approved');
    expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
  });
});

describe('pages and versions', () => {
  it('turns the page on a swipe', async () => {
    await openViewer(createServices());
    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-pan'), [
        { state: State.END, translationX: -120 },
      ]),
    );
    expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
  });

  it('preloads only the neighboring pages', async () => {
    const services = createServices();
    await openViewer(services);
    await waitFor(async () => {
      const files = await services.imageDirectory.listFiles();
      expect(
        files.flatMap(({ name }) => name.match(/page-\d/) ?? []).sort(),
      ).toEqual(['page-0', 'page-1', 'page-2']);
    });
  });

  it('shows who decided on an earlier version, and why', async () => {
    const decisions = [
      buildDecision({ action: 'rejected', note: 'Wrong date' }),
    ];
    await openViewer(
      createServices({ ...buildProof({ versionCount: 2 }), decisions }),
      '',
      2,
    );
    await pressButton(/Version 2$/);
    await selectOption(/^Version 1/);
    await screen.findByText(/earlier version/);
    await pressButton(/^Decision:/);
    expect(await screen.findByText('Rejected by Reviewer A')).toBeOnTheScreen();
    expect(screen.getByText('Wrong date')).toBeOnTheScreen();
  });

  it('allows resolving but not replying on an earlier version', async () => {
    await openViewer(
      createServices(buildProof({ versionCount: 2 })),
      AT_THREAD,
    );
    expect(await findButton('Resolve')).toBeEnabled();
    expect(screen.queryByLabelText('Reply')).not.toBeOnTheScreen();
  });

  it('announces a new version and carries typed text over to it', async () => {
    const services = createServices();
    await openViewer(services, AT_THREAD);
    await typeText('Reply', 'Still typing');
    services.backend.putRecords(buildProof({ versionCount: 2 }));
    await screen.findByText('Version 2 has arrived.');
    await pressButton('View latest');
    await pressButton('Comments');
    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue(
      'Still typing',
    );
  });

  it('is read-only offline', async () => {
    const services = createServices({ comments: [buildComment(ownerAuthor)] });
    await openViewer(services, AT_THREAD);
    await typeText('Reply', 'Later');
    setOnline(services, false);
    for (const name of ['Send', 'Resolve', 'Edit', 'Delete']) {
      expect(await findButton(name)).toBeDisabled();
    }
    await pressButton('Close');
    expect(screen.getByRole('radio', { name: 'Box' })).toBeDisabled();
  });
});
