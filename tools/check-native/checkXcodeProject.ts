import {
  PBXFileReference,
  PBXGroup,
  PBXNativeTarget,
  PBXVariantGroup,
  XcodeProject,
} from '@bacons/xcode';
import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, relative, resolve } from 'node:path';

import { assertNoProblems } from './runChecks';
import { listSourcePaths } from './sourceFiles';

const APP_TARGET_NAME = 'OfflineNavigation';
const PROJECT_PATH = `ios/${APP_TARGET_NAME}.xcodeproj/project.pbxproj`;
const MEMBER_EXTENSIONS = ['swift', 'm', 'mm', 'strings', 'xcstrings', 'storyboard', 'xcprivacy'];

function resolveReference(reference: unknown): string[] {
  if (PBXVariantGroup.is(reference)) {
    // A localized file has one child per language, for which `getRealPath` throws.
    const parentDirectory = resolveGroupDirectory(reference);
    return reference.props.children.map(({ props }) => resolve(parentDirectory, props.path ?? ''));
  }
  return PBXFileReference.is(reference) ? [reference.getRealPath()] : [];
}

function resolveGroupDirectory(group: PBXGroup | PBXVariantGroup): string {
  const parent = group.getReferrers().find((referrer) => PBXGroup.is(referrer));
  return resolve(parent ? resolveGroupDirectory(parent) : 'ios', group.props.path ?? '');
}

/** The files that `target` compiles or copies, relative to the checkout. */
function listMemberPaths(target: PBXNativeTarget): string[] {
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap((phase) => phase.props.files)
    .flatMap((buildFile) => resolveReference(buildFile.props.fileRef))
    .map((path) => relative('.', path));
}

/** A file below ios/NAME/ belongs to the target NAME. Any other belongs to at least one target. */
export function findMembershipProblems(
  paths: readonly string[],
  memberPathsByTarget: ReadonlyMap<string, readonly string[]>,
): string[] {
  const allMemberPaths = [...memberPathsByTarget.values()].flat();
  return paths
    .filter(
      (path) => !(memberPathsByTarget.get(path.split('/')[1]) ?? allMemberPaths).includes(path),
    )
    .map((path) => `${path} is not a member of its Xcode target`);
}

export function checkXcodeProject(): string {
  const targets = XcodeProject.open(resolve(PROJECT_PATH)).rootObject.props.targets.filter(
    (target) => PBXNativeTarget.is(target),
  );
  const memberPathsByTarget = new Map(
    targets.map((target) => [target.props.name, listMemberPaths(target)]),
  );
  const fontPaths = listSourcePaths('assets/fonts/*.ttf');
  const paths = [
    ...listSourcePaths(...MEMBER_EXTENSIONS.map((extension) => `ios/*.${extension}`)),
    ...listSourcePaths('ios/*.xcassets/Contents.json').map((path) => dirname(path)),
    ...fontPaths,
  ];
  const infoPlistText = readFileSync(`ios/${APP_TARGET_NAME}/Info.plist`, 'utf8');

  assertNoProblems([
    ...findMembershipProblems(paths, memberPathsByTarget),
    ...[...memberPathsByTarget.values()]
      .flat()
      .filter((path) => !existsSync(path))
      .map((path) => `${path} is in the Xcode project but does not exist`),
    ...fontPaths
      .filter((path) => !infoPlistText.includes(`<string>${basename(path)}</string>`))
      .map((path) => `${path} is not in UIAppFonts`),
  ]);
  return `${paths.length} files in ${[...memberPathsByTarget.keys()].join(', ')}`;
}
