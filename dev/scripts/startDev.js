/**
 * Migrates, seeds and runs the development stack until Ctrl-C.
 * --server-only leaves out the bundlers; --no-seed leaves out the demo business.
 */
const path = require('node:path');
const { concurrently } = require('concurrently');
const waitOn = require('wait-on');

const { getAddresses } = require('./addresses');
const {
  PYTHON,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  runPython,
} = require('./python');

const { ports, urls } = getAddresses();
const hasBundlers = !process.argv.includes('--server-only');
const dataDirectory = path.resolve(
  process.env.DATA_DIR ?? path.join(SERVER_DIRECTORY, 'instance'),
);
process.env.DATA_DIR = dataDirectory;
process.env.PYTHONUNBUFFERED = '1';

const celery = `${PYTHON} -m celery --quiet --app dev.app:celery`;
const pythonCommands = {
  api: `${PYTHON} -m gunicorn dev.app:app --bind 127.0.0.1:${ports.api} --workers 1 --graceful-timeout 1 --log-level warning${hasBundlers ? ' --reload' : ''}`,
  worker: `${celery} worker --pool solo --without-mingle --without-gossip --without-heartbeat`,
  beat: `${celery} beat`,
  sandbox: `${PYTHON} -m dev.sandbox`,
};
const nodeCommands = {
  inbox: `node_modules/.bin/maildev --silent --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.inbox}`,
  ...(hasBundlers && {
    metro: `node_modules/.bin/react-native start --host 127.0.0.1 --port ${ports.metro} --no-interactive`,
    preview: `node_modules/.bin/metro serve --config dev/preview/metro.config.js --host 127.0.0.1 --port ${ports.preview}`,
  }),
};

function listCommands(commandsByName, cwd) {
  return Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command,
    cwd,
  }));
}

async function printAddressesWhenReady() {
  const names = ['api', 'sandbox', 'inbox'];
  if (hasBundlers) {
    names.push('metro', 'preview');
  }
  await waitOn({
    resources: names.map(name => `http-get://127.0.0.1:${ports[name]}`),
    validateStatus: status => status < 500,
  });
  const lines = names.map(name => `  ${name.padEnd(8)} ${urls[name]}`);
  console.log(`\nWasla is running:\n${lines.join('\n')}\n`);
}

runPython('-m', 'dev.prepare');
if (!process.argv.includes('--no-seed')) {
  process.stdout.write(runPython('-m', 'dev.seed'));
}

const { result } = concurrently(
  [
    ...listCommands(pythonCommands, SERVER_DIRECTORY),
    ...listCommands(nodeCommands, ROOT_DIRECTORY),
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddressesWhenReady();
