export const SHARE_TOKEN_LENGTH = 32;

export function buildShareUrl(
  reviewBaseUrl: string,
  shareToken: string,
): string {
  return `${reviewBaseUrl.replace(/\/+$/, '')}/r/${shareToken}`;
}
