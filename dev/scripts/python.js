const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = '.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

function requireServerPackages() {
  if (!fs.existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/flask'))) {
    console.error(
      `The server's packages are missing. Install them with:\n\n  ${INSTALL_COMMAND}\n`,
    );
    process.exit(1);
  }
}

/** Runs the server's Python in `server/` and returns its standard output. */
function runPython(...args) {
  requireServerPackages();
  return execFileSync(PYTHON, args, {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

module.exports = { PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY, runPython };
