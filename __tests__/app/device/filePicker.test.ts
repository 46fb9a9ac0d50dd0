import { files } from './support/nativeFileSystem';
import {
  nativeDocumentPicker,
  nativeImagePicker,
  nativePermissions,
} from './support/nativeModules';
import { Platform } from 'react-native';
import { MAX_UPLOAD_BYTES } from '../../../core/limits';
import { filePicker } from '../../../src/device/picker/filePicker';

const COPY_PATH = '/caches/Application Data/copy';
const COPY = {
  uri: 'file:///caches/Application%20Data/copy',
  name: null,
  sizeBytes: 3,
};
const COPY_FAILURE = [
  { status: 'error', copyError: 'No data was copied to the destination file' },
];

function selectDocument(overrides: object = {}) {
  nativeDocumentPicker.pick.mockResolvedValue([
    {
      uri: 'content://media/external/file/1',
      name: null,
      type: null,
      size: null,
      isVirtual: null,
      ...overrides,
    },
  ]);
}

function setImageResponse(response: object) {
  for (const launchPicker of Object.values(nativeImagePicker)) {
    launchPicker.mockImplementation((_options, callback) => callback(response));
  }
}

beforeEach(() => {
  files.set(COPY_PATH, Buffer.from('abc'));
  nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: COPY.uri },
  ]);
  nativePermissions.request.mockResolvedValue('granted');
  setImageResponse({ assets: [{ uri: COPY.uri }] });
});

describe('document', () => {
  test('measures a pick that has no name, type or size', async () => {
    selectDocument();

    expect(await filePicker.pickFile('document')).toEqual({
      status: 'picked',
      file: COPY,
    });
  });

  test("keeps the provider's name out of the copy's path", async () => {
    selectDocument({ name: 'Box 1/2.ai' });

    expect(await filePicker.pickFile('document')).toMatchObject({
      file: { name: 'Box 1/2.ai' },
    });
    expect(
      nativeDocumentPicker.keepLocalCopy.mock.lastCall[0].files[0].fileName,
    ).not.toContain('/');
  });

  test('exports a virtual file as a PDF', async () => {
    selectDocument({ isVirtual: true });

    await filePicker.pickFile('document');

    expect(
      nativeDocumentPicker.keepLocalCopy.mock.lastCall[0].files,
    ).toMatchObject([{ convertVirtualFileToType: 'application/pdf' }]);
  });

  test('reports a cancellation', async () => {
    nativeDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickFile('document')).toEqual({
      status: 'cancelled',
    });
  });

  test.each([
    [null, 'pick-failed'],
    [0, 'empty-file'],
  ])('rejects a failed copy of size %s with %s', async (size, code) => {
    selectDocument({ size });
    nativeDocumentPicker.keepLocalCopy.mockResolvedValue(COPY_FAILURE);

    await expect(filePicker.pickFile('document')).rejects.toMatchObject({
      code,
    });
  });

  test('rejects an oversized file before copying it', async () => {
    selectDocument({ size: MAX_UPLOAD_BYTES + 1 });

    await expect(filePicker.pickFile('document')).rejects.toMatchObject({
      code: 'too-large',
    });
    expect(nativeDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });
});

describe.each(['photo', 'camera'] as const)('%s', source => {
  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
  ])('maps %j to %s', async (response, status) => {
    setImageResponse(response);

    expect(await filePicker.pickFile(source)).toEqual({ status });
  });

  test.each([
    [{ errorCode: 'camera_unavailable' }, 'camera-unavailable'],
    [{ errorCode: 'others' }, 'pick-failed'],
    [
      { assets: [{ uri: 'file:///temporary/never-written.jpg' }] },
      'pick-failed',
    ],
  ])('rejects %j with %s', async (response, code) => {
    setImageResponse(response);

    await expect(filePicker.pickFile(source)).rejects.toMatchObject({ code });
  });
});

test('requests photos in a compatible format, without recompression', async () => {
  await filePicker.pickFile('photo');

  expect(nativeImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    assetRepresentationMode: 'compatible',
    quality: 1,
    maxWidth: 0,
  });
});

test.each([
  ['Label front.png', 'Label front.png'],
  ['6F9619FF-8B86-D011-B42D-00C04FC964FF.jpg', null],
  ['rn_image_picker_lib_temp_6f9619ff-8b86-d011-b42d-00c04fc964ff.jpg', null],
  ['1000000034.jpg', null],
])('reports the photo name %s as %s', async (fileName, name) => {
  setImageResponse({
    assets: [{ uri: COPY.uri, type: 'image/jpg', fileName }],
  });

  expect(await filePicker.pickFile('photo')).toEqual({
    status: 'picked',
    file: { ...COPY, name },
  });
});

test('applies a blocked camera permission on iOS only', async () => {
  nativePermissions.request.mockResolvedValue('blocked');

  const { status } = await filePicker.pickFile('camera');

  expect(status).toBe(Platform.OS === 'ios' ? 'denied' : 'picked');
});

describe('local copy', () => {
  test('reads header bytes above 127 unchanged', async () => {
    files.set(COPY_PATH, Buffer.from([0xff, 0xd8, 0xff]));

    expect([...(await filePicker.readHeader(COPY, 2))]).toEqual([0xff, 0xd8]);
  });

  test('reads an empty header from an empty file', async () => {
    files.set(COPY_PATH, Buffer.alloc(0));

    expect(
      await filePicker.readHeader({ ...COPY, sizeBytes: 0 }, 2),
    ).toHaveLength(0);
  });

  test('computes SHA-256', async () => {
    expect(await filePicker.computeSha256(COPY)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('can be deleted twice', async () => {
    await filePicker.deleteCopy(COPY);
    await filePicker.deleteCopy(COPY);

    expect(files.size).toBe(0);
  });
});
