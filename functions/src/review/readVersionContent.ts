import type { Firestore } from 'firebase-admin/firestore';
import type {
  ReviewPage,
  ReviewVersionContent,
} from '../../../core/records/review';
import { getCollection, getRecords } from '../database/collections';
import { redactAnnotation, redactComment, redactPage } from './publicRecords';

export async function readPages(
  firestore: Firestore,
  versionId: string,
): Promise<ReviewPage[]> {
  const snapshot = await getCollection(firestore, 'pages')
    .where('versionId', '==', versionId)
    .get();
  return getRecords(snapshot)
    .sort((a, b) => a.index - b.index)
    .map(redactPage);
}

export async function readVersionContent(
  firestore: Firestore,
  versionId: string,
): Promise<ReviewVersionContent> {
  const [pages, annotations, comments] = await Promise.all([
    readPages(firestore, versionId),
    getCollection(firestore, 'annotations')
      .where('versionId', '==', versionId)
      .get(),
    getCollection(firestore, 'comments')
      .where('versionId', '==', versionId)
      .get(),
  ]);
  return {
    pages,
    annotations: getRecords(annotations).map(redactAnnotation),
    comments: getRecords(comments).map(redactComment),
  };
}
