import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { EpochMillis } from '../../core/records/base';
import type { StoreVerifiers } from './billing/storeVerifiers';
import type { Mailer } from './mail/mailer';
import type { TaskRunner } from './onDemand/tasks';
import type { DocumentRenderer } from './rendering/types';
import type { Sms } from './signIn/sms';
import type { ObjectStore } from './storage/objectStore';

export interface BaseServices {
  firestore: Firestore;
  objectStore: ObjectStore;
  getCurrentTime: () => EpochMillis;
}

export interface ApiConfig {
  /** Public address of the `review` function. */
  reviewBaseUrl: string;
  fairUseBytes: number;
  /** Key for hashing sign-in codes, email addresses and IP addresses. */
  hashingSecret: string;
}

/** Dependencies of the `api` codebase, which never loads a render engine. */
export interface ApiServices extends BaseServices {
  auth: Auth;
  mailer: Mailer;
  sms?: Sms;
  storeVerifiers: StoreVerifiers;
  runTask: TaskRunner;
  config: ApiConfig;
}

/** Dependencies of the `rendering` codebase. */
export interface RenderingServices extends BaseServices {
  renderer: DocumentRenderer;
}
