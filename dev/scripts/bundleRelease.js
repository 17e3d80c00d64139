/**
 * Builds both release bundles into build/, and runs the parts of a native build that need no SDK:
 * autolinking, codegen and the Hermes compiler.
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dependencies } = require('../../package.json');
const { ROOT_DIRECTORY } = require('./python');
const {
  findAutolinkingProblems,
  findDevelopmentSources,
} = require('./releaseChecks');

const PLATFORMS = ['ios', 'android'];
const PLACEHOLDER_API_URL = 'https://api.example.com';
const TARGET_BYTECODE_MB = 7.5;
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const REACT_NATIVE_DIRECTORY = path.dirname(
  require.resolve('react-native/package.json'),
);
const HERMES_COMPILER = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    os.platform()
  ],
  'hermesc',
);

const apiUrl = process.env.WASLA_API_URL ?? PLACEHOLDER_API_URL;

function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, WASLA_API_URL: apiUrl },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNativeScript(script, args) {
  const scriptPath = path.join(REACT_NATIVE_DIRECTORY, script);
  return runCommand(process.execPath, [scriptPath, ...args]);
}

function requireNoProblems(title, problems) {
  if (problems.length > 0) {
    throw new Error(`${title}:\n  ${problems.join('\n  ')}`);
  }
}

function isNativePackage(name) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  return fs.readdirSync(directory).some(file => file.endsWith('.podspec'));
}

/** Returns the output of `react-native config`. */
function checkAutolinking() {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const nativePackageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && isNativePackage(name),
  );
  requireNoProblems(
    'Autolinking is incomplete',
    findAutolinkingProblems(config, nativePackageNames),
  );
  console.log(`Autolinking: ${nativePackageNames.length} native libraries`);
  return config;
}

function listCodegenLibraryNames(config) {
  return Object.values(config.dependencies)
    .map(({ root }) => require(path.join(root, 'package.json')).codegenConfig)
    .filter(Boolean)
    .map(({ name }) => name);
}

/** The generator logs some failures and still exits with 0, so this checks its output. */
function checkCodegen(platform, libraryNames) {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  const outputPaths = fs.readdirSync(outputDirectory, { recursive: true });
  requireNoProblems(
    `Codegen for ${platform} wrote nothing for`,
    libraryNames.filter(name => !outputPaths.some(file => file.includes(name))),
  );
  console.log(`Codegen for ${platform}: ${libraryNames.length} libraries`);
}

function measureMegabytes(filePath) {
  return (fs.statSync(filePath).size / 1e6).toFixed(2);
}

function buildBundle(platform) {
  const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(BUILD_DIRECTORY, `${platform}.hbc`);
  // The options of the Xcode and Gradle builds, which leave minification to Hermes.
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(BUILD_DIRECTORY, 'assets', platform)}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  requireNoProblems(
    `The ${platform} bundle contains development code`,
    findDevelopmentSources(sources, ROOT_DIRECTORY),
  );
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${measureMegabytes(bundlePath)} MB of JavaScript, ` +
      `${measureMegabytes(bytecodePath)} MB of bytecode (target: under ${TARGET_BYTECODE_MB} MB)`,
  );
}

try {
  console.log(`API address: ${apiUrl}`);
  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
  const libraryNames = listCodegenLibraryNames(checkAutolinking());
  for (const platform of PLATFORMS) {
    checkCodegen(platform, libraryNames);
    buildBundle(platform);
  }
} catch (error) {
  console.error([error.stdout, error.message].filter(Boolean).join('\n'));
  process.exit(1);
}
