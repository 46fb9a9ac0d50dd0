import { PBXFileReference, PBXVariantGroup, XcodeProject } from '@bacons/xcode';
import { difference } from 'es-toolkit';
import { join } from 'node:path';
import { listFiles } from './listFiles';

const PROJECT_PATH = 'ios/Inkpass.xcodeproj/project.pbxproj';
const BUILD_INPUT_PATTERN = /\.(swift|mm|strings|xcassets|xcprivacy)$/;

function listTargetFiles(): string[] {
  const { targets } = XcodeProject.open(PROJECT_PATH).rootObject.props;
  return targets
    .flatMap(target => target.props.buildPhases)
    .flatMap(phase => phase.props.files)
    .flatMap(({ props: { fileRef } }): unknown[] =>
      PBXVariantGroup.is(fileRef) ? fileRef.props.children : [fileRef],
    )
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => join('ios', reference.props.path ?? ''))
    .filter(path => BUILD_INPUT_PATTERN.test(path));
}

export function checkXcodeProject(): string[] {
  const targetPaths = listTargetFiles();
  const diskPaths = listFiles('ios/Inkpass', BUILD_INPUT_PATTERN);
  return [
    ...difference(diskPaths, targetPaths).map(
      path => `${path} is in no build phase`,
    ),
    ...difference(targetPaths, diskPaths).map(path => `${path} does not exist`),
  ];
}
