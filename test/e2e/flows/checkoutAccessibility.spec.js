const { AxeBuilder } = require('@axe-core/playwright');

const { visitPageStates } = require('../support/checkoutStates');
const { expect, test } = require('../support/fixtures');

for (const language of ['en', 'ar']) {
  test(`no state of the public pages has an axe violation (${language})`, async ({
    page,
  }) => {
    test.slow();
    const violations = [];

    await visitPageStates(page, language, async state => {
      // Legacy mode is faster, but cannot enter the processor's frames.
      const results = await new AxeBuilder({ page })
        .setLegacyMode(page.frames().length === 1)
        .analyze();
      for (const { id, nodes } of results.violations) {
        violations.push({ state, id, targets: nodes.map(node => node.target) });
      }
    });

    expect(violations).toEqual([]);
  });
}
