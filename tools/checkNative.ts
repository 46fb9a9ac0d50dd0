// Checks the native projects as far as is possible without a platform SDK.
import { readFileSync } from 'node:fs';
import { checkCodegen } from './native/checkCodegen';
import { checkXcodeProject } from './native/checkXcodeProject';
import {
  findSyntaxErrors,
  type NativeLanguage,
} from './native/findSyntaxErrors';
import { listFiles } from './native/listFiles';
import { reportProblems } from './native/reportProblems';

function checkSyntax(language: NativeLanguage, paths: string[]): string[] {
  return paths.flatMap(path =>
    findSyntaxErrors(language, readFileSync(path, 'utf8')).map(
      lineNumber => `${path}:${lineNumber}: syntax error`,
    ),
  );
}

reportProblems(
  'Swift syntax',
  checkSyntax('swift', listFiles('ios/Inkpass', /\.swift$/)),
);
reportProblems(
  'Kotlin syntax',
  checkSyntax('kotlin', listFiles('android/app/src', /\.kt$/)),
);
reportProblems('Xcode project', checkXcodeProject());
reportProblems('codegen for Android and iOS', checkCodegen());
