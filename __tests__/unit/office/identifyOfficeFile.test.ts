import { createOfficeFile } from '../../../dev/fixtures/office/createOfficeFile';
import {
  createOleFile,
  createZip,
} from '../../../dev/fixtures/office/officePackage';
import { identifyOfficeFile } from '../../../functions/src/office/identifyOfficeFile';
import { withInputFile } from '../../support/withInputFile';

const CENTRAL_DIRECTORY_SIGNATURE = Buffer.from('504b0102', 'hex');
const UNCOMPRESSED_SIZE_OFFSET = 24;

function identifyBytes(bytes: Buffer) {
  return withInputFile(bytes, identifyOfficeFile);
}

test.each(['docx', 'xlsx', 'pptx'] as const)(
  'identifies %s from its bytes',
  async kind => {
    expect(await identifyBytes(await createOfficeFile(kind))).toBe(kind);
  },
);

test('accepts a package with a line break appended', async () => {
  const docx = await createOfficeFile('docx');

  expect(await identifyBytes(Buffer.concat([docx, Buffer.from('\n')]))).toBe(
    'docx',
  );
});

test('reports an encrypted package as needing a password', async () => {
  await expect(
    identifyBytes(createOleFile('EncryptedPackage')),
  ).rejects.toMatchObject({ code: 'password' });
});

test('refuses a Word 97 document', async () => {
  await expect(
    identifyBytes(createOleFile('WordDocument')),
  ).rejects.toMatchObject({ code: 'unsupported' });
});

test('refuses a plain ZIP archive', async () => {
  const zip = await createZip({ 'readme.txt': 'Artwork' });

  await expect(identifyBytes(zip)).rejects.toMatchObject({
    code: 'unsupported',
  });
});

test('refuses a macro-enabled document', async () => {
  const docm = await createZip({
    '[Content_Types].xml':
      '<Types><Override ContentType="application/vnd.ms-word.document.macroEnabled.main+xml"/></Types>',
  });

  await expect(identifyBytes(docm)).rejects.toMatchObject({
    code: 'unsupported',
  });
});

test('reports a truncated package as unreadable', async () => {
  const docx = await createOfficeFile('docx');

  await expect(
    identifyBytes(docx.subarray(0, docx.length / 2)),
  ).rejects.toMatchObject({ code: 'unreadable' });
});

test('refuses a package that declares over 2 GB unpacked', async () => {
  const docx = await createOfficeFile('docx');
  const entryOffset = docx.lastIndexOf(CENTRAL_DIRECTORY_SIGNATURE);
  docx.writeUInt32LE(3_000_000_000, entryOffset + UNCOMPRESSED_SIZE_OFFSET);

  await expect(identifyBytes(docx)).rejects.toMatchObject({
    code: 'too-large-unpacked',
  });
});
