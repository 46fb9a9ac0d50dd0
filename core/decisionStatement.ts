import type { TFunction } from 'i18next';
import type { DecisionAction } from './records/feedback';

export interface StatementSubject {
  action: DecisionAction;
  fileName: string;
  versionNo: number;
  /** Set when the owner records or sets aside someone else's decision. */
  subjectName: string | null;
}

/** Clients display this sentence and the server logs it, so both call this function. */
export function formatDecisionStatement(
  t: TFunction<'common'>,
  { action, fileName, versionNo, subjectName }: StatementSubject,
): string {
  const values = { fileName, versionNo, name: subjectName };
  if (action === 'set-aside') {
    return t('statement.setAside', values);
  }
  return subjectName === null
    ? t(`statement.own.${action}`, values)
    : t(`statement.recorded.${action}`, values);
}
