import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { ACTIVITY_PAGE_SIZE } from '../../../src/api/activity';
import { navigationRef } from '../../../src/navigation/navigationRef';
import {
  buildActivityItem,
  buildProof,
  CREATED_AT,
  createTestId,
  THREAD_ID,
} from '../support/records';
import {
  createTestServices,
  pressButton,
  renderApp,
} from '../support/renderApp';

const VIEWER_AT_THREAD = { name: 'Viewer', params: { threadId: THREAD_ID } };

function buildItems(times: number[]) {
  return times.map((createdAt, index) =>
    buildActivityItem({
      id: createTestId(1000 + index),
      text: `Note ${index}`,
      createdAt,
    }),
  );
}

describe('feed', () => {
  test('says what to do when it is empty', async () => {
    renderApp(createTestServices(), 'activity');

    expect(await screen.findByText(/^Share a file's link/)).toBeOnTheScreen();
  });

  test('lists items newest first, under one heading per day', async () => {
    const activity = buildItems([
      subDays(CREATED_AT, 1).getTime(),
      CREATED_AT,
      CREATED_AT + 1,
    ]);
    renderApp(createTestServices({ records: { activity } }), 'activity');
    await screen.findByText('Note 0');

    const lines = screen
      .getAllByText(/^(Note|Mar) /)
      .map(line => line.props.children);

    const dateHeading = expect.stringMatching(/^Mar \d+, 2026$/);
    expect(lines).toEqual([
      dateHeading,
      'Note 2',
      'Note 1',
      dateHeading,
      'Note 0',
    ]);
  });

  test('attributes a recorded decision to the owner', async () => {
    const item = buildActivityItem({
      action: 'approved',
      authorType: 'owner',
      authorName: '',
      subjectName: 'Client',
    });
    renderApp(
      createTestServices({ records: { activity: [item] } }),
      'activity',
    );

    expect(
      await screen.findByText('File owner recorded an approval by Client'),
    ).toBeOnTheScreen();
  });

  test('opens the Viewer at the tapped thread', async () => {
    renderApp(
      createTestServices({
        records: { ...buildProof(), activity: [buildActivityItem()] },
      }),
      'activity',
    );

    await pressButton('Reviewer A commented');

    expect(navigationRef.getCurrentRoute()).toMatchObject(VIEWER_AT_THREAD);
  });

  test('reads one page to open, and more at the end of the list', async () => {
    const activity = buildItems(
      Array.from({ length: 200 }, (_, index) => CREATED_AT - index),
    );
    const services = createTestServices({ records: { activity } });
    renderApp(services, 'activity');
    await screen.findByText('Note 0');
    expect(services.backend.getReadCount('activity')).toBe(ACTIVITY_PAGE_SIZE);

    fireEvent(screen.getByTestId('activity-list'), 'endReached');

    await waitFor(() =>
      expect(services.backend.getReadCount('activity')).toBeGreaterThan(
        ACTIVITY_PAGE_SIZE,
      ),
    );
  });
});

describe('unread badge', () => {
  const activity = [
    ...buildItems([CREATED_AT, CREATED_AT + 1]),
    buildActivityItem({ authorType: 'owner', createdAt: CREATED_AT + 2 }),
  ];

  beforeEach(() => {
    renderApp(
      createTestServices({
        records: { activity },
        user: { activitySeenAt: CREATED_AT },
      }),
    );
  });

  test("counts only reviewers' unseen items", async () => {
    expect(
      await screen.findByLabelText('Activity, unread: 1'),
    ).toBeOnTheScreen();
  });

  test('clears on a visit, while the new item stays highlighted', async () => {
    fireEvent.press(await screen.findByLabelText('Activity, unread: 1'));

    expect(await screen.findByLabelText('Activity')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  });
});

describe('in-app notices', () => {
  async function receiveComment(notificationsEnabled: boolean) {
    const services = createTestServices({
      records: buildProof(),
      user: { notificationsEnabled },
    });
    renderApp(services);
    await screen.findByText('Coffee box');
    services.backend.putRecords({ activity: [buildActivityItem()] });
    await screen.findByLabelText('Activity, unread: 1');
  }

  test('announce a new comment and open it when tapped', async () => {
    await receiveComment(true);

    fireEvent.press(await screen.findByText('Reviewer A commented'));

    expect(navigationRef.getCurrentRoute()).toMatchObject(VIEWER_AT_THREAD);
  });

  test('obey the Notifications switch', async () => {
    await receiveComment(false);

    expect(screen.queryByText('Reviewer A commented')).not.toBeOnTheScreen();
  });

  test('skip items from before the launch', async () => {
    renderApp(
      createTestServices({ records: { activity: [buildActivityItem()] } }),
    );

    await screen.findByLabelText('Activity, unread: 1');

    expect(screen.queryByText('Reviewer A commented')).not.toBeOnTheScreen();
  });
});
