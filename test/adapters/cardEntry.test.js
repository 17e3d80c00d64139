/**
 * The release adapter against the sandbox processor's own process.
 * @jest-environment node
 */
import axios from 'axios';

import { cardEntry } from '../../src/adapters/cardEntry';
import { startSandbox } from '../support/startSandbox';

const CARD = {
  number: '4242424242424242',
  expiryMonth: 12,
  expiryYear: 2099,
  cvc: '123',
};
let sandbox;

beforeAll(async () => {
  sandbox = await startSandbox();
});
afterAll(() => sandbox.stop());

function tokenizeCard(cardChanges, requestChanges) {
  return cardEntry.tokenizeCard({
    processor: sandbox.processor,
    card: { ...CARD, ...cardChanges },
    ...requestChanges,
  });
}

test.each([
  {},
  { number: '378282246310005', cvc: '1234' },
  { number: '6205500000000000004' },
  { wallet: 'apple_pay' },
  { wallet: 'google_pay' },
])('returns only a token for a card with %j', async changes => {
  expect(await tokenizeCard(changes)).toEqual({
    outcome: 'collected',
    paymentToken: expect.stringMatching(/^tok_/),
  });
});

test.each([
  [{ number: '4242424242424241' }, 'invalid_number'],
  [{ number: '3056930009020004' }, 'unsupported_card'],
  [{ expiryYear: 2020 }, 'invalid_expiry'],
  [{ cvc: '12' }, 'invalid_cvc'],
])('reports the refusal of %j as %s', async (changes, code) => {
  expect(await tokenizeCard(changes)).toEqual({ outcome: 'refused', code });
});

test('does not blame the card for a wrong publishable key', async () => {
  const processor = { ...sandbox.processor, publishableKey: 'pk_wrong' };

  expect(await tokenizeCard({}, { processor })).toEqual({
    outcome: 'unreachable',
  });
});

test('reports a stopped processor as unreachable', async () => {
  const { processor, stop } = await startSandbox();
  await stop();

  expect(await tokenizeCard({}, { processor })).toEqual({
    outcome: 'unreachable',
  });
});

test("reports a captive portal's page as unreachable", async () => {
  jest.spyOn(axios, 'post').mockResolvedValueOnce({ data: '<html></html>' });

  expect(await tokenizeCard()).toEqual({ outcome: 'unreachable' });
});

test('reports an aborted request as cancelled', async () => {
  const controller = new AbortController();

  const result = tokenizeCard({}, { signal: controller.signal });
  controller.abort();

  expect(await result).toEqual({ outcome: 'cancelled' });
});

test('reports Tap to Pay as unsupported', async () => {
  expect(await cardEntry.getTapToPayAvailability()).toBe('unsupported');
});
