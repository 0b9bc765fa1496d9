// Builds everything that ships, and fails on a violation of release-rules.ts.
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { buildBundles } from '@/scripts/release/build-bundles';
import { listDeclaredPermissions, readNativeConfig } from '@/scripts/release/declared-permissions';
import { buildFunctionsLockfile, readLockfile } from '@/scripts/release/functions-lockfile';
import {
  findDevelopmentContent,
  findMissingEntries,
  findMissingPlistKeys,
  findPermissionMismatches,
  findUntestedPackages,
  PERMISSIONS_PAGE_PATH,
  type Bundle,
} from '@/scripts/release/release-rules';

function formatSize(content: Buffer): string {
  return `${Math.ceil(content.length / 1000)} kB`.padStart(8);
}

function printSize({ filePath, content }: Bundle): void {
  console.log(`${formatSize(content)} ${formatSize(gzipSync(content))} gzip  ${filePath}`);
}

async function checkRelease(): Promise<void> {
  const nativeConfig = readNativeConfig();
  const permissionNames = await listDeclaredPermissions(nativeConfig);
  const bundles = buildBundles();
  bundles.forEach(printSize);

  const failures = [
    ...findPermissionMismatches(permissionNames, readFileSync(PERMISSIONS_PAGE_PATH, 'utf8')),
    ...findMissingPlistKeys(nativeConfig.ios.infoPlist),
    ...findUntestedPackages(buildFunctionsLockfile(), readLockfile('.')),
    ...findMissingEntries(bundles),
    ...bundles.flatMap(findDevelopmentContent),
  ];
  if (failures.length > 0) {
    console.error(failures.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`Passed: ${bundles.length} bundles and ${permissionNames.length} permissions.`);
  }
}

void checkRelease();
