const { createEmail } = require('../support/api');
const {
  getButton,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { test } = require('../support/fixtures');
const { captureLoadStates } = require('../support/loadStates');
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
  await simulatePhone(page, { isOnline: false });
  await capture('team-invite-offline');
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

test('team without data', async ({ page, openApp, owner, capture, t }) => {
  const manager = await createMember(owner, {
    role: 'manager',
    allStores: true,
  });
  await openApp(manager);
  await openTab(page, t('tabs.More'));
  await captureLoadStates(
    { page, capture, t },
    {
      name: 'team',
      pathnames: ['/members'],
      open: () => getRow(page, t('team:title')).click(),
    },
  );
  await getButton(page, t('team:invite.title')).waitFor();
  await getButton(page, t('actions.back')).click();
  await capture('more-manager');

  const { member } = await manager.get('/me');
  await owner.patch(`/members/${member.id}`, { role: 'staff' });
  await getRow(page, t('team:title')).click();
  await getVisibleText(page, t('errors.forbiddenTitle')).waitFor();
  await capture('team-forbidden');
});
