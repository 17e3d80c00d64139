import {
  findAutolinkingProblems,
  findDevelopmentSources,
} from '../../dev/scripts/releaseChecks';

test("finds sources under the project's dev/ and test/ only", () => {
  const sources = [
    '/home/dev/wasla/src/api/client.js',
    '/home/dev/wasla/node_modules/library/test/index.js',
    '/home/dev/wasla/dev/standIns/cardEntry.js',
    'test/support/setUpJest.js',
  ];

  expect(findDevelopmentSources(sources, '/home/dev/wasla')).toEqual([
    'dev/standIns/cardEntry.js',
    'test/support/setUpJest.js',
  ]);
});

test('finds a library that is linked on one platform only', () => {
  const config = {
    project: { ios: {}, android: {} },
    dependencies: { camera: { platforms: { ios: {}, android: null } } },
  };

  expect(findAutolinkingProblems(config, ['camera'])).toEqual([
    'camera is not linked on android',
  ]);
});

test('finds a missing native project', () => {
  const config = { project: { android: {} }, dependencies: {} };

  expect(findAutolinkingProblems(config, [])).toEqual([
    'No ios project was found',
  ]);
});
