import type { Request, Response } from 'express';
import type { SignedObject } from '../../../core/operations/media';
import type { ReviewPage, ReviewSnapshot } from '../../../core/records/review';
import { reportError } from '../operations/reportError';
import { runReviewerOperation } from '../operations/runOperation';
import type { ApiServices } from '../services';
import type { ObjectStore } from '../storage/objectStore';
import { getTranslator } from '../translations';
import { readCredentials } from './credentials';
import { renderReviewBody } from './renderReviewBody';
import { sendDocument } from './sendDocument';
import { sendErrorPage } from './sendErrorPage';
import type { Site } from './site';
import { getPageTranslations, getRequestLocale } from './translations';

function signPageImages(
  objectStore: ObjectStore,
  pages: ReviewPage[],
): Promise<SignedObject[]> {
  const keys = pages.flatMap(page => [page.thumbnailKey, page.imageKey]);
  return Promise.all(
    keys.map(async key => ({ key, url: await objectStore.signDownload(key) })),
  );
}

/** Signs an arbitrary key, since a file that is being prepared has no image yet. */
async function getImageOrigin(objectStore: ObjectStore): Promise<string> {
  return new URL(await objectStore.signDownload('origin')).origin;
}

export async function sendReviewPage(
  services: ApiServices,
  site: Site,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    const credentials = readCredentials(request);
    const snapshot = (await runReviewerOperation(services, credentials, {
      name: 'getReviewSnapshot',
      input: {},
    })) as ReviewSnapshot;
    const locale = getRequestLocale(request);
    const t = getTranslator(locale, 'reviewer');
    sendDocument(site, response, {
      locale,
      title: snapshot.file.name,
      description: t('linkPreview'),
      imageOrigin: await getImageOrigin(services.objectStore),
      bodyHtml: renderReviewBody(site, {
        basePath: site.basePath,
        shareToken: credentials.shareToken,
        snapshot,
        signedImages: await signPageImages(
          services.objectStore,
          snapshot.pages,
        ),
        locale,
        translations: getPageTranslations(locale),
      }),
    });
  } catch (error) {
    sendErrorPage(site, request, response, reportError(error));
  }
}
