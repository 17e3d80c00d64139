import { apiClient, buildIdempotencyConfig } from './client';

/**
 * Plain functions, not query hooks: the payment tracker calls them after their screen has closed.
 *
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['Charge']} Charge
 */

/** @type {(body: Schemas['ChargeCreate'], idempotencyKey: string) => Promise<Charge>} */
export const createCharge = (body, idempotencyKey) =>
  apiClient.post('/charges', body, buildIdempotencyConfig(idempotencyKey));

/** @type {(chargeId: string, body: Schemas['ChargeAttempt'], idempotencyKey: string) => Promise<Charge>} */
export const createAttempt = (chargeId, body, idempotencyKey) =>
  apiClient.post(
    `/charges/${chargeId}/attempts`,
    body,
    buildIdempotencyConfig(idempotencyKey),
  );

/** @type {(chargeId: string) => Promise<Charge>} */
export const getCharge = chargeId => apiClient.get(`/charges/${chargeId}`);

/** @type {(chargeId: string) => Promise<Charge>} */
export const confirmAttempt = chargeId =>
  apiClient.post(`/charges/${chargeId}/confirm`);

/** @type {(chargeId: string) => Promise<Charge>} */
export const cancelAttempt = chargeId =>
  apiClient.post(`/charges/${chargeId}/cancel-attempt`);
