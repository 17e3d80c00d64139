/** Steps in the Links & Invoices tab and the link editor. `t` is the translation fixture. */
const { expect } = require('@playwright/test');

const { getButton, getField, openTab, simulatePhone } = require('./app');
const { urls } = require('./stack');

const SWIPE_DISTANCE = 240;
const SHEET_OPENING_MS = 400;

function getRow(page, title) {
  return page.getByRole('button', { name: title }).filter({ visible: true });
}

function getSheet(page) {
  return page.getByRole('dialog');
}

/** Waits for the sheet to stop moving first, because Playwright would scroll its container. */
async function fillSheetField(page, name, text) {
  await page.waitForTimeout(SHEET_OPENING_MS);
  await getField(getSheet(page), name).fill(text);
}

/** Presses a button that closes the open sheet, and waits until the sheet is gone. */
async function submitSheet(page, buttonName) {
  await getButton(getSheet(page), buttonName).click();
  await expect(getSheet(page)).toHaveCount(0);
}

async function openLinkEditor(page, t) {
  await openTab(page, t('tabs.LinksFull'));
  await getButton(page, t('links:create.action')).click();
  await submitSheet(page, new RegExp(t('links:create.linkHint')));
}

async function addItem(page, t, { name, price, qty = '1' }) {
  await getButton(page, t('documents:item.add')).click();
  const [nameField, priceField, quantityField] = [0, 1, 2].map(index =>
    getSheet(page).getByRole('textbox').nth(index),
  );
  await nameField.fill(name);
  await priceField.fill(price);
  await quantityField.fill(qty);
  await submitSheet(page, t('actions.add'));
}

/** Fills a new link's editor for a total of AED 113.40, given the owner's default tax of 5%. */
async function fillBouquetLink(page, t, names = {}) {
  const {
    title = 'Peony bouquet',
    firstItem = 'Peony stems',
    secondItem = 'Gift wrap',
  } = names;
  await getField(page, t('links:editor.title')).fill(title);
  await addItem(page, t, { name: firstItem, price: '50', qty: '2' });
  await addItem(page, t, { name: secondItem, price: '20.00' });
  await getRow(page, t('documents:discount.title')).click();
  await getField(page, t('documents:discount.fields.pct')).fill('10');
  await submitSheet(page, t('actions.apply'));
}

/** Drags the row towards its start, which is the right in Arabic. */
async function swipeRow(page, title, language = 'en') {
  const row = getRow(page, title);
  await row.hover();
  const box = await row.boundingBox();
  const direction = language === 'ar' ? 1 : -1;
  const startX = box.x + (box.width - direction * SWIPE_DISTANCE) / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + direction * SWIPE_DISTANCE, y, { steps: 8 });
  await page.mouse.up();
}

/** Tells the app that it is offline, also after a reload, and fails its API requests. */
async function goOffline(page) {
  await page.route(`${urls.api}/**`, route => route.abort());
  await simulatePhone(page, { isOnline: false });
  await page.addInitScript(() => {
    window.initialSimulation = { ...window.initialSimulation, isOnline: false };
  });
}

async function goOnline(page) {
  await page.unroute(`${urls.api}/**`);
  await simulatePhone(page, { isOnline: true });
}

module.exports = {
  addItem,
  fillBouquetLink,
  fillSheetField,
  getRow,
  getSheet,
  goOffline,
  goOnline,
  openLinkEditor,
  submitSheet,
  swipeRow,
};
