import { readFileSync } from 'node:fs';
import * as apiFunctions from '../../../functions/src/entries/api';
import * as renderingFunctions from '../../../functions/src/entries/rendering';
import { apiSettings } from '../../../functions/src/settings/apiSettings';
import { baseSettings } from '../../../functions/src/settings/baseSettings';
import {
  requireIntegerSetting,
  requireSetting,
} from '../../../functions/src/settings/requireSetting';

test.each(Object.entries({ ...apiFunctions, ...renderingFunctions }))(
  '%s declares its resource limits',
  (_name, cloudFunction) => {
    expect(cloudFunction.__endpoint).toMatchObject({
      availableMemoryMb: expect.any(Number),
      concurrency: expect.any(Number),
      maxInstances: expect.any(Number),
      timeoutSeconds: expect.any(Number),
    });
  },
);

test('functions/.env.example lists exactly the declared settings', () => {
  const exampleNames = readFileSync('functions/.env.example', 'utf8').match(
    /^\w+(?==)/gm,
  );
  const declaredNames = Object.values({ ...baseSettings, ...apiSettings }).map(
    setting => setting.name,
  );
  expect(exampleNames.sort()).toEqual(declaredNames.sort());
});

test('a missing setting is named', () => {
  expect(() => requireSetting(baseSettings.bucketUrl)).toThrow(
    'Setting S3_BUCKET_URL is missing',
  );
});

test('a malformed integer setting is named', () => {
  const setting = { name: 'FAIR_USE_GB', value: () => '100 GB' };
  expect(() => requireIntegerSetting(setting)).toThrow(
    'Setting FAIR_USE_GB must be an integer',
  );
});
