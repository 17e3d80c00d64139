import { getAddresses } from '../scripts/addresses';

const portOffset = Number(window.location.port) - getAddresses(0).ports.preview;

export const { urls } = getAddresses(portOffset);
