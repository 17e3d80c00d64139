const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../scripts/python');

const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
].map(directory => path.join(ROOT_DIRECTORY, directory));

const filePathByUrl = new Map([
  ['/', path.join(__dirname, 'index.html')],
  ...FONT_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(directory)
      .map(name => [`/fonts/${name}`, path.join(directory, name)]),
  ),
]);

/** Serves the preview's page and fonts, and calls `next` for any other URL. */
function servePreviewFiles(request, response, next) {
  const filePath = filePathByUrl.get(request.url.split('?')[0]);
  if (!filePath) {
    next();
    return;
  }
  const isPage = filePath.endsWith('.html');
  response.setHeader('Content-Type', isPage ? 'text/html' : 'font/ttf');
  fs.createReadStream(filePath).pipe(response);
}

module.exports = { servePreviewFiles };
