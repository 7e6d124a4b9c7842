import { basename } from 'node:path';

import seed from '../dev/seed.json';

export interface Bundle {
  /** The path of every bundled module except JSON files, relative to the project root. */
  modulePaths: string[];
  content: Buffer;
}

const HERMES_MAGIC_NUMBER = Buffer.from('c61fbc03c103191f', 'hex');
const NATIVE_SERVICES_PATH = 'app/services/native/index.ts';
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|e2e|node_modules\/(react-native-web|react-dom))\/|\.test\.tsx?$/;
const FONT_PATTERN = /\.(ttf|otf)$/;
const EXPECTED_FONT_FILES = [
  'Inter-Bold.ttf',
  'Inter-Medium.ttf',
  'Inter-Regular.ttf',
  'Inter-SemiBold.ttf',
  'Ionicons.ttf',
];

/** Returns one message for each release rule that `bundle` violates. */
export function findBundleViolations({ modulePaths, content }: Bundle): string[] {
  const violations = modulePaths
    .filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
    .map((path) => `contains development module ${path}`);

  if (!content.subarray(0, HERMES_MAGIC_NUMBER.length).equals(HERMES_MAGIC_NUMBER)) {
    violations.push('is not Hermes bytecode');
  }
  // Source maps omit JSON modules, so the seed file is detected by its content.
  const seedUsers = seed.organizations.flatMap<{ email: string }>(({ users }) => users);
  for (const { email } of seedUsers.filter((user) => content.includes(user.email))) {
    violations.push(`contains test login ${email}`);
  }
  // This also fails if the path format changes, which would disable the pattern above unnoticed.
  if (!modulePaths.includes(NATIVE_SERVICES_PATH)) {
    violations.push(`lacks ${NATIVE_SERVICES_PATH}`);
  }
  const fontFiles = modulePaths
    .filter((path) => FONT_PATTERN.test(path))
    .map((path) => basename(path))
    .sort();
  if (fontFiles.join() !== EXPECTED_FONT_FILES.join()) {
    violations.push(
      `has fonts ${fontFiles.join(', ')}; expected ${EXPECTED_FONT_FILES.join(', ')}`,
    );
  }
  return violations;
}
