import {
  createInProcessBackend,
  type InProcessBackend,
} from '../../dev/stack/createInProcessBackend';

/** One isolated project per test file. The object is populated before the first test. */
export function setUpBackend() {
  const backend = {} as InProcessBackend;
  beforeAll(async () => {
    Object.assign(backend, await createInProcessBackend());
  });
  afterAll(() => backend.close());
  return backend;
}
