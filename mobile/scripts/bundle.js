// Builds each platform's release bundle into build/<platform>/ and compiles it to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { findForbiddenModules } = require('./forbiddenModules');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const HERMES_COMPILER_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function createBundle(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  // Gradle and Xcode also pass unminified source to hermesc.
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function checkBundledModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenModules = findForbiddenModules(sources);
  if (forbiddenModules.length > 0) {
    throw new Error(
      `${bundlePath} must not contain modules from dev/ or react-native-web:\n${forbiddenModules.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_COMPILER_PATHS[host]) {
    console.warn(`Skipped bytecode for ${bundlePath}: hermes-compiler has no executable for ${host}.`);
    return;
  }
  const compilerPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMES_COMPILER_PATHS[host],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`Wrote ${bytecodePath} (${fs.statSync(bytecodePath).size} bytes).`);
}

for (const platform of ['android', 'ios']) {
  const bundlePath = createBundle(platform);
  checkBundledModules(bundlePath);
  compileBytecode(bundlePath);
}
