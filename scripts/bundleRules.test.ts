import seed from '../dev/seed.json';
import { findBundleViolations } from './bundleRules';

const releaseBundle = {
  content: Buffer.from('c61fbc03c103191f60000000', 'hex'),
  modulePaths: [
    'app/services/native/index.ts',
    ...['Bold', 'Medium', 'Regular', 'SemiBold'].map((name) => `assets/fonts/Inter-${name}.ttf`),
    'node_modules/@expo/vector-icons/Fonts/Ionicons.ttf',
  ],
};

it('accepts a release bundle', () => {
  expect(findBundleViolations(releaseBundle)).toEqual([]);
});

it.each([
  'dev/DevApi.ts',
  'test/FakeNfc.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/@expo/vector-icons/Fonts/FontAwesome.ttf',
])('rejects a bundle that contains %s', (path) => {
  const modulePaths = [...releaseBundle.modulePaths, path];

  expect(findBundleViolations({ ...releaseBundle, modulePaths })).toHaveLength(1);
});

it('rejects a bundle that contains a test login', () => {
  const { email } = seed.organizations[0].users[0];
  const content = Buffer.concat([releaseBundle.content, Buffer.from(email)]);

  const actual = findBundleViolations({ ...releaseBundle, content });

  expect(actual).toEqual([`contains test login ${email}`]);
});

it('rejects a bundle of plain JavaScript', () => {
  const actual = findBundleViolations({ ...releaseBundle, content: Buffer.from('var a = 1;') });

  expect(actual).toEqual(['is not Hermes bytecode']);
});
