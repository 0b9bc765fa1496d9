import { TEST_LOGINS } from '@/dev/test-logins';
import type { Lockfile } from '@/scripts/release/functions-lockfile';

export type Bundle = {
  filePath: string;
  content: Buffer;
  /** From the bundle's source map, relative to the repository root. */
  sourcePaths: string[];
};

export const PERMISSIONS_PAGE_PATH = 'docs/deployment.md';

const ENTRY_PATHS = ['index.ts', 'panel/src/main.ts', 'functions/src/index.ts'];
const DEVELOPMENT_PATH = /^(dev|test|scripts)\//;
const TEST_CREDENTIALS = new Set(
  Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]),
);
/** A list item with permissions in backticks, a colon and an explanation. */
const PERMISSION_ITEM = /^- `(.+?)`: \w/gm;
const REQUIRED_PLIST_KEYS = {
  UIApplicationSceneManifest: 'iOS 27 asserts at launch unless ios.enableSceneSupport is set',
  ITSAppUsesNonExemptEncryption: 'set ios.config.usesNonExemptEncryption',
};

export function findDevelopmentContent({ filePath, content, sourcePaths }: Bundle): string[] {
  return [
    ...sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH.test(sourcePath)),
    ...[...TEST_CREDENTIALS].filter((credential) => content.includes(credential)),
  ].map((match) => `${filePath} contains ${match}`);
}

/** A change in a bundler's path format would otherwise make findDevelopmentContent match nothing. */
export function findMissingEntries(bundles: Bundle[]): string[] {
  const sourcePaths = new Set(bundles.flatMap((bundle) => bundle.sourcePaths));
  return ENTRY_PATHS.filter((entryPath) => !sourcePaths.has(entryPath)).map(
    (entryPath) => `No source map lists ${entryPath}`,
  );
}

export function findPermissionMismatches(declaredNames: string[], pageMarkdown: string): string[] {
  const explainedNames = [...pageMarkdown.matchAll(PERMISSION_ITEM)].flatMap(([, names]) =>
    names.split('`, `'),
  );
  return [
    ...declaredNames
      .filter((name) => !explainedNames.includes(name))
      .map(
        (name) =>
          `${name} is declared: block it in app.json or explain it in ${PERMISSIONS_PAGE_PATH}`,
      ),
    ...explainedNames
      .filter((name) => !declaredNames.includes(name))
      .map((name) => `${name} is explained in ${PERMISSIONS_PAGE_PATH} but not declared`),
  ];
}

export function findMissingPlistKeys(infoPlist: object): string[] {
  return Object.entries(REQUIRED_PLIST_KEYS)
    .filter(([key]) => !(key in infoPlist))
    .map(([key, remedy]) => `Info.plist lacks ${key}: ${remedy} in app.json`);
}

function listPackageVersions({ packages }: Lockfile): string[] {
  return Object.entries(packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

export function findUntestedPackages(deployed: Lockfile, tested: Lockfile): string[] {
  const testedVersions = new Set(listPackageVersions(tested));
  return listPackageVersions(deployed)
    .filter((packageVersion) => !testedVersions.has(packageVersion))
    .map((packageVersion) => `The functions would install ${packageVersion}, which is untested`);
}
