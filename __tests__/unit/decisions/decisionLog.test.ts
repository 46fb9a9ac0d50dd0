import fc from 'fast-check';
import {
  getStandingDecisions,
  summarizeDecisions,
} from '../../../core/decisions';
import type { Decision } from '../../../core/records/feedback';
import { buildDecision, OWNER_ID } from '../../app/support/records';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const owner = { authorType: 'owner', authorId: OWNER_ID } as const;

function appendEntry(log: Decision[], fields: Partial<Decision>) {
  return [...log, buildDecision({ ...fields, sequence: log.length + 1 })];
}

function setRejectionsAside(log: Decision[]) {
  return getStandingDecisions(log)
    .filter(entry => entry.action === 'rejected')
    .reduce(
      (result, { id }) =>
        appendEntry(result, {
          ...owner,
          action: 'set-aside',
          setAsideDecisionId: id,
        }),
      log,
    );
}

const verdict = fc.constantFrom('approved', 'rejected');
const decider = fc.constantFrom<Partial<Decision>>(
  { authorId: 'a' },
  { authorId: 'b' },
  { ...owner, subjectName: 'Anna' },
);
const logArbitrary = fc
  .array(
    fc.tuple(decider, fc.oneof(verdict, verdict, fc.constant('set-aside'))),
  )
  .map(steps =>
    steps.reduce<Decision[]>(
      (log, [fields, action]) =>
        action === 'set-aside'
          ? setRejectionsAside(log)
          : appendEntry(log, { ...fields, action }),
      [],
    ),
  );

it('is rejected after any rejection, by the person who rejected', () => {
  fc.assert(
    fc.property(logArbitrary, log => {
      const summary = summarizeDecisions(
        appendEntry(log, {
          authorId: 'a',
          authorName: 'Ben',
          action: 'rejected',
          note: 'Typo',
        }),
      );
      expect(summary).toMatchObject({
        decision: 'rejected',
        decidedBy: 'Ben',
        decisionNote: 'Typo',
      });
    }),
  );
});

it("never lets an approval override another person's rejection", () => {
  fc.assert(
    fc.property(logArbitrary, log => {
      const expected =
        summarizeDecisions(log).decision === 'rejected'
          ? 'rejected'
          : 'approved';
      expect(
        summarizeDecisions(
          appendEntry(log, { authorId: 'new', action: 'approved' }),
        ).decision,
      ).toBe(expected);
    }),
  );
});

it("counts only a person's newest verdict", () => {
  fc.assert(
    fc.property(
      logArbitrary,
      decider,
      verdict,
      verdict,
      (log, fields, first, second) => {
        const changedLog = appendEntry(
          appendEntry(log, { ...fields, action: first }),
          { ...fields, action: second },
        );
        const directLog = appendEntry(log, { ...fields, action: second });
        expect(summarizeDecisions(changedLog).decision).toBe(
          summarizeDecisions(directLog).decision,
        );
      },
    ),
  );
});

it('revives no earlier verdict when rejections are set aside', () => {
  fc.assert(
    fc.property(logArbitrary, log => {
      const approvals = getStandingDecisions(log).filter(
        entry => entry.action === 'approved',
      );
      expect(getStandingDecisions(setRejectionsAside(log))).toEqual(approvals);
    }),
  );
});

it('does not depend on the order of the records', () => {
  fc.assert(
    fc.property(logArbitrary, log => {
      expect(summarizeDecisions([...log].reverse())).toEqual(
        summarizeDecisions(log),
      );
    }),
  );
});

it('returns to pending when the only rejection is set aside', () => {
  const log = setRejectionsAside(appendEntry([], { action: 'rejected' }));
  expect(summarizeDecisions(log)).toMatchObject({
    decision: 'pending',
    decidedBy: null,
    decisionCount: 2,
  });
});

it("keeps a reviewer's rejection when the owner records an approval under the same name", () => {
  const log = appendEntry(
    appendEntry([], { authorName: 'Anna', action: 'rejected' }),
    { ...owner, subjectName: 'Anna', action: 'approved' },
  );
  expect(summarizeDecisions(log)).toMatchObject({
    decision: 'rejected',
    decidedByType: 'reviewer',
  });
});
