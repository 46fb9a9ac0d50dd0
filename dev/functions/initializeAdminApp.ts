import { initializeApp, type App } from 'firebase-admin/app';

/** Without `serviceAccountId`, firebase-admin asks the cloud metadata server for one. */
export function initializeAdminApp(
  projectId: string | undefined,
  appName?: string,
): App {
  return initializeApp(
    { projectId, serviceAccountId: 'functions@inkpass.test' },
    appName,
  );
}
