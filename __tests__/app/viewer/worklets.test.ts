import { isWorkletFunction } from 'react-native-worklets';
import * as camera from '../../../core/geometry/camera';
import * as cameraGestures from '../../../core/geometry/cameraGestures';
import * as coordinates from '../../../core/geometry/coordinates';
import * as markPaths from '../../../core/geometry/markPaths';
import { buildPreviewShape } from '../../../core/geometry/markShapes';

// Browsers and Jest have no UI runtime, so these faults would crash only on a phone.

/** A worklet captures values when it is defined, so a helper declared below it is undefined. */
function findInvalidCaptures(name: string, value: unknown): string[] {
  if (typeof value !== 'function') {
    return value === undefined ? [name] : [];
  }
  if (!isWorkletFunction(value)) {
    return [name];
  }
  return Object.entries(value.__closure ?? []).flatMap(([key, captured]) =>
    findInvalidCaptures(`${name}.${key}`, captured),
  );
}

it('lets the UI thread reach only worklets from the shared geometry', () => {
  const exports = {
    ...camera,
    ...cameraGestures,
    ...coordinates,
    ...markPaths,
    buildPreviewShape,
  };
  expect(
    Object.entries(exports).flatMap(([name, value]) =>
      findInvalidCaptures(name, value),
    ),
  ).toEqual([]);
});
