import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { listFiles } from './listFiles';

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const OUTPUT_DIRECTORY = '.cache/codegen';

function readSource(directory: string, pattern: RegExp): string {
  return readFileSync(listFiles(directory, pattern)[0], 'utf8').replace(
    /\s+/g,
    ' ',
  );
}

function listObjcSignatures(header: string): string[] {
  const protocol = /@protocol NativeStoreBillingSpec.*?@end/.exec(header);
  return protocol?.[0].match(/- \(.*?(?=;)/g) ?? [];
}

/** Converts each abstract Java method to the Kotlin declaration that overrides it. */
function listKotlinSignatures(javaSource: string): string[] {
  return [...javaSource.matchAll(/abstract void (\w+)\((.*?)\)/g)].map(
    ([, name, parameters]) =>
      `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );
}

function findMissingMethods(
  signatures: string[],
  implementation: string,
): string[] {
  if (signatures.length === 0) {
    return ['The generated spec declares no methods'];
  }
  return signatures
    .filter(signature => !implementation.includes(signature))
    .map(signature => `StoreBillingModule does not implement ${signature}`);
}

export function checkCodegen(): string[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [
      CODEGEN_SCRIPT,
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${OUTPUT_DIRECTORY}`,
    ],
    { encoding: 'utf8' },
  );
  return [
    ...findMissingMethods(
      listObjcSignatures(
        readSource(OUTPUT_DIRECTORY, /ReactCodegen.*InkpassSpecs\.h$/),
      ),
      readSource('ios/Inkpass', /StoreBillingModule\.mm$/),
    ),
    ...findMissingMethods(
      listKotlinSignatures(
        readSource(OUTPUT_DIRECTORY, /NativeStoreBillingSpec\.java$/),
      ),
      readSource('android/app/src', /StoreBillingModule\.kt$/),
    ),
  ];
}
