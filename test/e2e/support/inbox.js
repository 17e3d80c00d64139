const { expect } = require('@playwright/test');

const { urls } = require('./stack');

async function listEmails(address) {
  const emails = await (await fetch(`${urls.inbox}/api/email`)).json();
  return emails.filter(email => email.to[0].address === address);
}

/** Waits for an email to `address` whose subject matches, and returns the latest one. */
async function waitForEmail(address, subjectPattern) {
  let email;
  await expect
    .poll(async () => {
      const emails = await listEmails(address);
      email = emails.findLast(({ subject }) => subjectPattern.test(subject));
      return email;
    })
    .toBeDefined();
  return email;
}

async function readEmailedCode(address) {
  const email = await waitForEmail(address, /\d{6}/);
  return email.subject.match(/\d{6}/)[0];
}

module.exports = { listEmails, readEmailedCode, waitForEmail };
