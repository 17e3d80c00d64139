const { createEmail, setProcessorStatus } = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { test } = require('../support/fixtures');
const {
  createCustomer,
  createDraft,
  createSentInvoice,
  openNewInvoice,
} = require('../support/invoices');
const { captureLoadStates } = require('../support/loadStates');
const { createMember } = require('../support/people');

async function openFirstInvoice(page, t) {
  await openTab(page, t('tabs.LinksFull'));
  await getButton(page, /Marina Hotel/).click();
}

/** The dev inbox accepts every address, so the responses report the emails as refused. */
function failEmails(page, invoice) {
  return page.route(`**/invoices/${invoice.id}`, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.timeline = json.timeline.map(event =>
      event.emailStatus ? { ...event, emailStatus: 'failed' } : event,
    );
    await route.fulfill({ response, json });
  });
}

test('undelivered invoice', async ({ page, openApp, owner, capture, t }) => {
  await failEmails(
    page,
    await createSentInvoice(owner, await createCustomer(owner)),
  );
  await openApp(owner);
  await openFirstInvoice(page, t);
  const banner = page.getByRole('button', {
    name: t('invoices:detail.undeliveredTitle'),
  });
  await banner.waitFor();
  await capture('invoice-undelivered');

  await banner.click();
  await getField(page, t('customers:fields.email')).fill(
    createEmail('finance'),
  );
  await getButton(page, t('actions.save')).click();
  const resendBanner = page.getByRole('button', {
    name: t('invoices:detail.correctedTitle'),
  });
  await resendBanner.waitFor();
  await capture('invoice-email-corrected');
  await resendBanner.click();
  await capture('invoice-resend-confirmation');
  await page.unrouteAll({ behavior: 'wait' });
});

test('invoice without data', async ({ page, openApp, owner, capture, t }) => {
  const customer = await createCustomer(owner, 'Marina Hotel', { email: null });
  const draft = await createDraft(owner, customer);
  await openApp(owner);
  await openTab(page, t('tabs.LinksFull'));
  await getButton(page, /Marina Hotel/).waitFor();
  await captureLoadStates(
    { page, capture, t },
    {
      name: 'invoice',
      pathnames: [`/invoices/${draft.id}`],
      open: () => openFirstInvoice(page, t),
    },
  );
  await getVisibleText(page, t('invoices:editor.addEmail')).waitFor();
  await capture('invoice-draft-without-email');

  await setProcessorStatus(owner, 'restricted');
  await page.reload();
  await openFirstInvoice(page, t);
  await getVisibleText(page, t('invoices:editor.addEmail')).waitFor();
  await capture('invoice-setup-unfinished');
});

test('invoice editor of a demoted manager', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  const manager = await createMember(owner, {
    role: 'manager',
    allStores: true,
  });
  await openApp(manager);
  await openNewInvoice(page, t);
  await simulatePhone(page, { isOnline: false });
  await capture('invoice-editor-new-offline');

  const { member } = await manager.get('/me');
  await owner.patch(`/members/${member.id}`, { role: 'staff' });
  await simulatePhone(page, { isOnline: true });
  await getVisibleText(page, t('invoices:editor.forbidden')).waitFor();
  await capture('invoice-editor-forbidden');
});
