const { getAddresses } = require('../../../dev/scripts/addresses');

// The offset lets the flows run beside `npm run dev`.
module.exports = getAddresses(Number(process.env.PORT_OFFSET ?? 10000));
