import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { LOCALES } from '../../../core/i18n/locales';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../core/limits';
import { ROOT_DIRECTORY } from '../../../dev/paths';
import {
  COLLECTION_NAMES,
  COLLECTION_READERS,
} from '../../../functions/src/database/collections';

const OWNER_ID = 'owner-id';
const OTHER_USER_ID = 'other-user-id';
const CALLERS = ['the owner', 'another user', 'nobody'];

const preferences = {
  locale: 'en',
  displayName: '',
  notificationsEnabled: true,
  activitySeenAt: 0,
};
const serverFields = {
  id: OWNER_ID,
  ownerId: OWNER_ID,
  email: 'owner@example.com',
  plan: 'free',
  planExpiresAt: null,
  storageBytes: 1000,
  activeFileCount: 1,
  createdAt: 1,
};
const record = { ...preferences, ...serverFields };

let environment;
let databases;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: {
      rules: readFileSync(join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await Promise.all(
      COLLECTION_NAMES.map(name =>
        setDoc(doc(database, name, OWNER_ID), record),
      ),
    );
  });
  databases = {
    'the owner': environment.authenticatedContext(OWNER_ID).firestore(),
    'another user': environment.authenticatedContext(OTHER_USER_ID).firestore(),
    nobody: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(COLLECTION_NAMES)('%s', name => {
  describe.each(CALLERS)('as %s', caller => {
    const canRead =
      caller === 'the owner' && COLLECTION_READERS[name] === 'owner';
    const canUpdate = caller === 'the owner' && name === 'users';
    const getRecords = () => collection(databases[caller], name);
    const getRecord = () => doc(getRecords(), OWNER_ID);

    test.each([
      ['get', canRead, () => getDoc(getRecord())],
      [
        'list by ownerId',
        canRead,
        () => getDocs(query(getRecords(), where('ownerId', '==', OWNER_ID))),
      ],
      ['list all', false, () => getDocs(getRecords())],
      ['create', false, () => setDoc(doc(getRecords(), 'new-id'), record)],
      [
        'update',
        canUpdate,
        () => updateDoc(getRecord(), { displayName: 'Studio' }),
      ],
      ['delete', false, () => deleteDoc(getRecord())],
    ])('%s is allowed: %s', async (_operation, isAllowed, sendRequest) => {
      await (isAllowed ? assertSucceeds : assertFails)(sendRequest());
    });
  });
});

describe('the owner’s user document', () => {
  const updateUser = changes =>
    updateDoc(doc(databases['the owner'], 'users', OWNER_ID), changes);

  test.each([
    ...LOCALES.map(locale => ['locale', locale]),
    ['displayName', ''],
    ['displayName', 'Друкарня «Київ» & Co.'],
    ['displayName', '🖨'.repeat(MAX_DISPLAY_NAME_LENGTH)],
    ['notificationsEnabled', false],
    ['activitySeenAt', 1_800_000_000_000],
  ])('accepts %s = %j', async (field, value) => {
    await assertSucceeds(updateUser({ [field]: value }));
  });

  test.each([
    ['locale', 'it'],
    ['displayName', 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)],
    ['displayName', 'two\nlines'],
    ['displayName', '\u202eoidutS'],
    ['displayName', 7],
    ['notificationsEnabled', 'yes'],
    ['activitySeenAt', '1'],
    ['activitySeenAt', -1],
  ])('refuses the invalid value %s = %j', async (field, value) => {
    await assertFails(updateUser({ [field]: value }));
  });

  test.each([
    ['id', OTHER_USER_ID],
    ['ownerId', OTHER_USER_ID],
    ['email', 'other@example.com'],
    ['plan', 'pro'],
    ['planExpiresAt', 4_000_000_000_000],
    ['storageBytes', 0],
    ['activeFileCount', 0],
    ['createdAt', 2],
  ])('refuses a change to the server-only field %s', async (field, value) => {
    await assertFails(updateUser({ locale: 'pl', [field]: value }));
  });

  test.each(Object.keys(record))('refuses the removal of %s', async field => {
    await assertFails(updateUser({ [field]: deleteField() }));
  });

  test('refuses an unknown field', async () => {
    await assertFails(updateUser({ role: 'admin' }));
  });

  test('refuses a subcollection', async () => {
    await assertFails(
      setDoc(
        doc(databases['the owner'], 'users', OWNER_ID, 'files', 'new-id'),
        record,
      ),
    );
  });
});

test('a token whose account was deleted cannot recreate its user document', async () => {
  const reference = doc(databases['another user'], 'users', OTHER_USER_ID);
  await assertFails(
    setDoc(reference, { ...record, id: OTHER_USER_ID, ownerId: OTHER_USER_ID }),
  );
});
