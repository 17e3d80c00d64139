const { getButton, getField } = require('../support/app');
const { expect, test } = require('../support/fixtures');
const { readEmailedCode } = require('../support/inbox');

async function requestCode(page, email) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
}

test('a member signs in with the emailed code and stays signed in after a restart', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp();
  await requestCode(page, owner.email);

  await getField(page, '6-digit code').fill(await readEmailedCode(owner.email));
  await expect(page.getByRole('tab', { name: 'Charge' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Charge' })).toBeVisible();
});

test('a wrong code is explained beside the boxes', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp();
  await requestCode(page, owner.email);
  const code = await readEmailedCode(owner.email);

  await getField(page, '6-digit code').fill(
    code === '000000' ? '111111' : '000000',
  );

  await expect(page.getByRole('alert')).toHaveText(
    "That code isn't right. Check the email.",
  );
});
