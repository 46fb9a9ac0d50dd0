import { MINUTE_MS, SECOND_MS } from '../../../core/limits';
import { runSweepAfter } from '../../../dev/audit/backgroundJobs';
import { submitUpload } from '../../../dev/clients/ownerActions';
import { NEW_FILE } from '../../../dev/clients/uploadSteps';
import { createProgressReporter } from '../../../functions/src/renderJobs/createProgressReporter';
import {
  claimRenderJob,
  QUEUED_LEASE_MS,
  RUNNING_LEASE_MS,
} from '../../../functions/src/renderJobs/renderJob';
import { runRenderJob } from '../../../functions/src/renderJobs/runRenderJob';
import { interruptNextCall, setUpAccount } from '../../support/setUpAccount';

const { backend, account } = setUpAccount();
let job;

beforeEach(async () => {
  await submitUpload(account.owner, account.image, NEW_FILE);
  [job] = await account.listRecords('renderJobs');
});

async function getVersion() {
  return (await account.listRecords('versions'))[0];
}

function runJob() {
  return runRenderJob(backend.services, job.id);
}

test('a trigger repeated during and after the run renders once', async () => {
  const openDocument = jest.spyOn(backend.services.renderer, 'openDocument');
  interruptNextCall(backend.services.objectStore, 'downloadObject', runJob);
  await runJob();
  await runJob();
  expect(openDocument).toHaveBeenCalledTimes(1);
});

describe('the sweep', () => {
  test('fails a job whose trigger never arrived', async () => {
    await runSweepAfter(backend, QUEUED_LEASE_MS);
    expect(await getVersion()).toMatchObject({ renderState: 'failed' });
  });

  test.each([
    [RUNNING_LEASE_MS - MINUTE_MS, 'processing'],
    [RUNNING_LEASE_MS, 'failed'],
  ])(
    '%i ms after a job started leaves its version %s',
    async (elapsedMs, renderState) => {
      await claimRenderJob(backend.services, job.id);
      await runSweepAfter(backend, elapsedMs);
      expect(await getVersion()).toMatchObject({ renderState });
    },
  );
});

describe('a run that outlives its lease', () => {
  test('leaves the version failed', async () => {
    interruptNextCall(backend.services.renderer, 'openDocument', () =>
      runSweepAfter(backend, RUNNING_LEASE_MS),
    );
    await runJob();
    expect(await getVersion()).toMatchObject({ renderState: 'failed' });
  });

  test('does not alter the result of a retry', async () => {
    let retriedVersion;
    interruptNextCall(backend.services.renderer, 'openDocument', async () => {
      await runSweepAfter(backend, RUNNING_LEASE_MS);
      await account.owner.call('retryVersion', { versionId: job.versionId });
      await backend.runRenderJobs(job.versionId);
      retriedVersion = await getVersion();
    });
    await runJob();
    expect(await getVersion()).toEqual({
      ...retriedVersion,
      renderState: 'ready',
    });
  });
});

describe('progress', () => {
  let now, reportPage;

  beforeEach(() => {
    now = 0;
    const reportProgress = createProgressReporter(
      { ...backend.services, getCurrentTime: () => now },
      job.id,
      12,
    );
    reportPage = index =>
      reportProgress({ index, thumbnailKey: `thumbnail-${index}` });
  });

  test('shows the first page at once, even when another finished before it', async () => {
    await reportPage(1);
    await reportPage(0);
    expect(await getVersion()).toMatchObject({
      pageCount: 12,
      renderedPageCount: 2,
      thumbnailKey: 'thumbnail-0',
    });
    expect(await account.listRecords('files')).toMatchObject([
      { thumbnailKey: 'thumbnail-0' },
    ]);
  });

  test('is written at most once a second', async () => {
    await reportPage(0);
    await reportPage(1);
    expect(await getVersion()).toMatchObject({ renderedPageCount: 1 });
    now += SECOND_MS;
    await reportPage(2);
    expect(await getVersion()).toMatchObject({ renderedPageCount: 3 });
  });
});
