import type { OwnerClient } from '../../../../dev/clients/types';
import { listenOnLoopback, type RunningServer } from '../../../../dev/listen';
import { createStoreNoticeApp } from '../../../../functions/src/billing/createStoreNoticeApp';
import { setUpBackend } from '../../../support/setUpBackend';

export const FREE_PLAN = { plan: 'free', planExpiresAt: null };

export function buildProPlan(planExpiresAt: number | undefined) {
  return { plan: 'pro', planExpiresAt };
}

export function setUpBillingBackend() {
  const backend = setUpBackend();
  let noticeServer: RunningServer;
  beforeAll(async () => {
    noticeServer = await listenOnLoopback(
      createStoreNoticeApp(backend.services),
    );
  });
  afterAll(() => noticeServer.stop());

  async function readPlan(owner: OwnerClient) {
    const [{ plan, planExpiresAt }] = await backend.listRecords('users', owner);
    return { plan, planExpiresAt };
  }

  /** Returns the HTTP status. */
  async function postNotice(
    path: '/apple' | '/google',
    body: object,
    idToken?: string,
  ) {
    const response = await fetch(noticeServer.url + path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(idToken && { authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify(body),
    });
    return response.status;
  }

  return { backend, readPlan, postNotice };
}
