import { createI18n } from '../../../core/i18n/createI18n';
import { LOCALES } from '../../../core/i18n/locales';
import { resources } from '../../../core/i18n/resources';
import {
  describeDecision,
  describeDecisionLog,
} from '../../../core/threads/descriptions';
import { buildDecision } from '../../app/support/records';

const i18n = createI18n('en', resources);
const t = i18n.getFixedT('en', 'viewer');
const ownerFields = {
  authorType: 'owner',
  authorName: 'North Studio',
  subjectName: 'Anna',
} as const;

it("names the reviewer in a reviewer's entry", () => {
  expect(describeDecision(t, buildDecision({ action: 'rejected' }))).toBe(
    'Rejected by Reviewer A',
  );
});

it.each(LOCALES)(
  "attributes each of the owner's entries to the owner in %s",
  locale => {
    for (const action of ['approved', 'rejected', 'set-aside'] as const) {
      const description = describeDecision(i18n.getFixedT(locale, 'viewer'), {
        ...ownerFields,
        action,
      });
      expect(description).toMatch(/^North Studio \(.+\).*Anna/);
    }
  },
);

it('labels an owner who has no display name', () => {
  expect(
    describeDecision(t, { ...ownerFields, authorName: '', action: 'approved' }),
  ).toBe('File owner recorded an approval by Anna');
});

it('lists the log newest first and says why a verdict no longer counts', () => {
  const rejection = buildDecision({ sequence: 2, action: 'rejected' });
  const lines = describeDecisionLog(t, [
    buildDecision({ sequence: 1 }),
    rejection,
    buildDecision({
      ...ownerFields,
      sequence: 3,
      action: 'set-aside',
      setAsideDecisionId: rejection.id,
    }),
    buildDecision({ sequence: 4, authorId: 'other' }),
  ]);
  expect(
    lines.map(line => [
      line.entry.sequence,
      line.isStanding,
      line.supersededLabel,
    ]),
  ).toEqual([
    [4, true, null],
    [3, false, null],
    [2, false, 'Set aside'],
    [1, false, 'Changed later'],
  ]);
});
