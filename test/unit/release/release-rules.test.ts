import { TEST_LOGINS } from '@/dev/test-logins';
import {
  findDevelopmentContent,
  findMissingEntries,
  findMissingPlistKeys,
  findPermissionMismatches,
  findUntestedPackages,
  type Bundle,
} from '@/scripts/release/release-rules';

function buildBundle(overrides: Partial<Bundle>): Bundle {
  return { filePath: 'app.hbc', content: Buffer.from(''), sourcePaths: [], ...overrides };
}

describe('bundles', () => {
  it.each(['dev/addresses.ts', 'test/fakes/sql-js.ts', 'scripts/bench/main.ts'])(
    'reports the source %s',
    (sourcePath) => {
      const bundle = buildBundle({ sourcePaths: ['index.ts', sourcePath] });

      expect(findDevelopmentContent(bundle)).toEqual([`app.hbc contains ${sourcePath}`]);
    },
  );

  it('accepts a directory named test below the repository root', () => {
    const bundle = buildBundle({ sourcePaths: ['src/modules/test/setup.ts'] });

    expect(findDevelopmentContent(bundle)).toEqual([]);
  });

  it('reports a test login that was copied into production code', () => {
    const { email } = TEST_LOGINS.empty;
    const bundle = buildBundle({ content: Buffer.from(`signIn("${email}")`) });

    expect(findDevelopmentContent(bundle)).toEqual([`app.hbc contains ${email}`]);
  });

  it('reports an entry that no source map lists', () => {
    const bundle = buildBundle({ sourcePaths: ['panel/src/main.ts', 'functions/src/index.ts'] });

    expect(findMissingEntries([bundle])).toEqual(['No source map lists index.ts']);
  });
});

describe('permissions', () => {
  const PAGE = '- `VIBRATE`: haptic prompts.\n- `CAMERA`:';

  it('accepts a declared permission with an explanation', () => {
    expect(findPermissionMismatches(['VIBRATE'], PAGE)).toEqual([]);
  });

  it('reports a declared permission without an explanation', () => {
    expect(findPermissionMismatches(['VIBRATE', 'CAMERA'], PAGE)).toEqual([
      expect.stringContaining('CAMERA is declared'),
    ]);
  });

  it('reports an explained permission that is not declared', () => {
    expect(findPermissionMismatches([], PAGE)).toEqual([
      expect.stringContaining('VIBRATE is explained'),
    ]);
  });
});

describe('Info.plist', () => {
  it('reports a missing scene manifest', () => {
    expect(findMissingPlistKeys({ ITSAppUsesNonExemptEncryption: false })).toEqual([
      expect.stringContaining('lacks UIApplicationSceneManifest'),
    ]);
  });
});

describe('function dependencies', () => {
  const tested = { packages: { 'functions/node_modules/nodemailer': { version: '11.0.1' } } };

  it.each([
    ['11.0.1', 0],
    ['11.0.2', 1],
  ])('reports version %s %d times', (version, expectedCount) => {
    const deployed = { packages: { '': {}, 'node_modules/nodemailer': { version } } };

    expect(findUntestedPackages(deployed, tested)).toHaveLength(expectedCount);
  });
});
