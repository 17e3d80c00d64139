const path = require('node:path');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** Returns those of a source map's `sources` that are under dev/ or test/ in `rootDirectory`. */
function findDevelopmentSources(sources, rootDirectory) {
  return sources
    .map(source =>
      path.relative(rootDirectory, path.resolve(rootDirectory, source)),
    )
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

/** Returns a message for each project or package that `react-native config` did not resolve. */
function findAutolinkingProblems(config, nativePackageNames) {
  return ['ios', 'android'].flatMap(platform => {
    if (!config.project[platform]) {
      return [`No ${platform} project was found`];
    }
    return nativePackageNames
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}`);
  });
}

module.exports = { findAutolinkingProblems, findDevelopmentSources };
