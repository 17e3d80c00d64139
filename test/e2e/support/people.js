const path = require('node:path');

const { createEmail, signInByApi } = require('./api');

const CUSTOMER_FILES_DIRECTORY = path.resolve(
  __dirname,
  '../../../server/tests/customers/files',
);

function getCustomerFilePath(fileName) {
  return path.join(CUSTOMER_FILES_DIRECTORY, fileName);
}

/** Presses `button` and answers the file chooser with `file`, a path or a payload. */
async function chooseFile(page, button, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await button.click();
  await (await chooserPromise).setFiles(file);
}

/** Invites a member with the invitation `fields`, and returns them signed in. */
async function createMember(owner, fields) {
  const email = createEmail(fields.role);
  await owner.post('/members', { email, ...fields });
  return signInByApi(email);
}

module.exports = { chooseFile, createMember, getCustomerFilePath };
