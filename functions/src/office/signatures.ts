export const OLE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
export const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');

export function hasSignature(header: Buffer, signature: Buffer): boolean {
  return signature.equals(header.subarray(0, signature.length));
}
