import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { FIT_CAMERA, getPageFrame } from '../../../core/geometry/camera';
import { toScreenPoint } from '../../../core/geometry/coordinates';
import type { Point } from '../../../core/geometry/types';
import { buildPage, FILE_ID, getVersionId } from '../support/records';
import { renderApp, type TestServices } from '../support/renderApp';

const VIEWPORT = { width: 390, height: 600 };
export const FITTED_FRAME = getPageFrame(FIT_CAMERA, {
  viewport: VIEWPORT,
  page: buildPage(),
});

export async function openViewer(
  services: TestServices,
  query = '',
  versionNumber = 1,
) {
  renderApp(
    services,
    `files/${FILE_ID}/versions/${getVersionId(versionNumber)}${query}`,
  );
  const viewport = await screen.findByTestId('page-viewport');
  await act(async () =>
    fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT } }),
  );
}

export async function selectOption(name: string | RegExp) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

/** `pagePoints` are normalized to the fitted page. */
export async function dragOnPage(...pagePoints: Point[]) {
  const [start, ...moves] = pagePoints.map(point =>
    toScreenPoint(point, FITTED_FRAME),
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId('page-draw'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      ...moves,
    ]),
  );
}
