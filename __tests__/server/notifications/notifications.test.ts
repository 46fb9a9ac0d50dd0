import {
  postComment,
  postDecision,
} from '../../../dev/clients/feedbackActions';
import { sendDueNotifications } from '../../../functions/src/notifications/sendDueNotifications';
import { setUpBackend } from '../../support/setUpBackend';
import { startReview } from '../../support/startReview';

const backend = setUpBackend();

function getSubjects(owner) {
  return backend.sentMail
    .filter(mail => mail.to === owner.email)
    .map(mail => mail.subject);
}

function updateUser(owner, fields) {
  return backend.services.firestore.doc(`users/${owner.userId}`).update(fields);
}

afterEach(() => jest.restoreAllMocks());

test('a decision is mailed immediately', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await postDecision(reviewer, proof, 'approved');
  expect(getSubjects(owner)).toEqual(['Carton: Reviewer A approved version 1']);
});

test("comments are mailed once, as one digest in the owner's language", async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await updateUser(owner, { locale: 'pl' });
  await postComment(reviewer, proof, 'First');
  await postComment(reviewer, proof, 'Second');
  await postComment(owner, proof, "The owner's own");
  await Promise.all([
    sendDueNotifications(backend.services),
    sendDueNotifications(backend.services),
  ]);
  expect(getSubjects(owner)).toEqual(['Carton — 2 nowe komentarze']);
});

test('rapid changes of decision share one later mail', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await postDecision(reviewer, proof, 'rejected', 'Typo');
  await postDecision(reviewer, proof, 'approved');
  await postDecision(reviewer, proof, 'rejected', 'Another typo');
  expect(getSubjects(owner)).toHaveLength(1);
  await sendDueNotifications(backend.services);
  expect(getSubjects(owner).slice(1)).toEqual([
    'Carton: Reviewer A rejected version 1',
  ]);
});

test('nothing is mailed while notifications are off', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await updateUser(owner, { notificationsEnabled: false });
  await postDecision(reviewer, proof, 'approved');
  await postComment(reviewer, proof, 'Comment');
  await sendDueNotifications(backend.services);
  expect(getSubjects(owner)).toEqual([]);
});

test('an SMTP failure keeps the decision and delays its mail', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  jest
    .spyOn(backend.services.mailer, 'sendMail')
    .mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await postDecision(reviewer, proof, 'approved');
  expect(getSubjects(owner)).toEqual([]);
  await sendDueNotifications(backend.services);
  expect(getSubjects(owner)).toHaveLength(1);
});
