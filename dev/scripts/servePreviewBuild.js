/** Builds the preview once and serves it, for the browser flows and the screenshots. */
const http = require('node:http');
const Metro = require('metro');

const { servePreviewFiles } = require('../preview/servePreviewFiles');
const { getAddresses } = require('./addresses');

async function servePreviewBuild() {
  const config = await Metro.loadConfig({
    config: require.resolve('../preview/metro.config.js'),
  });
  const { code } = await Metro.runBuild(config, {
    entry: 'dev/preview/index.js',
    platform: 'web',
    dev: false,
    minify: false,
  });
  const bundle = Buffer.from(code);
  http
    .createServer((request, response) =>
      servePreviewFiles(request, response, () => {
        response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
        response.end(bundle);
      }),
    )
    .listen(getAddresses().ports.preview, '127.0.0.1');
}

servePreviewBuild();
