import type { ErrorCode } from './errors';
import {
  MAX_COMMENT_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_FILE_NAME_LENGTH,
} from './limits';

// Free of zod, so the reviewer page validates without bundling it.

interface TextRule {
  maxLength: number;
  isMultiline: boolean;
  /** Null when the field is optional. */
  emptyCode: ErrorCode | null;
  tooLongCode: ErrorCode;
}

const commentRule: TextRule = {
  maxLength: MAX_COMMENT_LENGTH,
  isMultiline: true,
  emptyCode: 'comment-empty',
  tooLongCode: 'comment-too-long',
};

const textRules = {
  fileName: {
    maxLength: MAX_FILE_NAME_LENGTH,
    isMultiline: false,
    emptyCode: 'file-name-empty',
    tooLongCode: 'file-name-too-long',
  },
  displayName: {
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    isMultiline: false,
    emptyCode: 'display-name-empty',
    tooLongCode: 'display-name-too-long',
  },
  comment: commentRule,
  requiredNote: { ...commentRule, emptyCode: 'note-required' },
  optionalNote: { ...commentRule, emptyCode: null },
} satisfies Record<string, TextRule>;

export type TextField = keyof typeof textRules;

/** Control characters other than whitespace, and bidirectional overrides. */
const UNPRINTABLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u202a-\u202e]/g;

export function normalizeText(field: TextField, text: string): string {
  const printable = text.replace(UNPRINTABLE_CHARACTERS, '').normalize('NFC');
  return textRules[field].isMultiline
    ? printable.replace(/\r\n?/g, '\n').trim()
    : printable.replace(/\s+/g, ' ').trim();
}

export function findTextError(
  field: TextField,
  text: string,
): ErrorCode | null {
  const rule: TextRule = textRules[field];
  const codePointCount = Array.from(normalizeText(field, text)).length;
  if (codePointCount === 0) {
    return rule.emptyCode;
  }
  return codePointCount > rule.maxLength ? rule.tooLongCode : null;
}
