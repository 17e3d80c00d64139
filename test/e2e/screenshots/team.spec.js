const { createEmail } = require('../support/api');
const { getButton, getVisibleText, openTab } = require('../support/app');
const { test } = require('../support/fixtures');
const { createMember } = require('../support/people');

function getRow(page, text) {
  return page.getByRole('button', { name: text });
}

async function openTeam(page, t) {
  await openTab(page, t('tabs.More'));
  await getRow(page, t('team:title')).click();
  await getButton(page, t('team:invite.title')).waitFor();
}

test('team', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner);
  await openTeam(page, t);
  await capture('team-alone');

  await getButton(page, t('team:stores.add')).click();
  await capture('team-add-store');

  const [jumeirah] = (await owner.get('/me')).stores;
  const marina = await owner.post('/stores', { name: 'Marina Mall' });
  await createMember(owner, {
    name: 'Karim Mansour',
    role: 'manager',
    storeIds: [jumeirah.id, marina.id],
  });
  await owner.post('/members', {
    email: createEmail('rashid'),
    name: 'Rashid Ali',
    role: 'staff',
    storeIds: [marina.id],
  });
  await page.reload();
  await openTeam(page, t);
  await getRow(page, 'Rashid Ali').waitFor();
  await capture('team');

  await getRow(page, 'Rashid Ali').click();
  await capture('team-invited-member');
  await getButton(page, t('team:revoke.action')).click();
  await capture('team-revoke');
  await getButton(page, t('team:revoke.cancel')).click();
  await getButton(page, t('actions.back')).click();

  await getRow(page, 'Karim Mansour').click();
  await capture('team-member');
  await getButton(page, t('team:remove.action')).click();
  await capture('team-remove');
  await getButton(page, t('team:remove.cancel')).click();
  await getButton(page, t('actions.back')).click();

  await getButton(page, t('team:invite.title')).click();
  await capture('team-invite');
  await getButton(page, t('team:invite.send')).click();
  await getVisibleText(page, t('team:fields.storeRequired')).waitFor();
  await capture('team-invite-invalid');
});

test('team of a manager who is limited to one store', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  const [jumeirah] = (await owner.get('/me')).stores;
  const marina = await owner.post('/stores', { name: 'Marina Mall' });
  await owner.post('/members', {
    email: createEmail('driver'),
    name: 'Abdulrahman bin Mohammed bin Abdulaziz Al Mansouri Al Nuaimi',
    role: 'staff',
    storeIds: [jumeirah.id, marina.id],
  });
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(
    await createMember(owner, {
      name: 'Karim Mansour',
      role: 'manager',
      storeIds: [marina.id],
    }),
  );
  await openTeam(page, t);
  await capture('team-limited-manager-small');
});
