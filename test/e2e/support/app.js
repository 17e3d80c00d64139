/** Steps and queries that flows share. Screens below the top one stay in the DOM, hidden. */

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

function getVisibleText(scope, text, options) {
  return scope.getByText(text, options).filter({ visible: true });
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Returns what the app has asked the phone to do: `{shares, alerts, clipboardText, …}`. */
function readPhone(page) {
  return page.evaluate(() => JSON.parse(JSON.stringify(window.phone)));
}

/** Changes values of `dev/standIns/simulation.js`. */
function simulatePhone(page, changes) {
  return page.evaluate(value => window.phone.updateSimulation(value), changes);
}

module.exports = {
  getButton,
  getField,
  getVisibleText,
  openTab,
  readPhone,
  simulatePhone,
};
