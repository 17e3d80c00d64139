import auth from './auth.json';
import cardPresent from './cardPresent.json';
import charge from './charge.json';
import common from './common.json';
import customers from './customers.json';
import documents from './documents.json';
import invoices from './invoices.json';
import links from './links.json';
import notes from './notes.json';
import onboarding from './onboarding.json';
import payouts from './payouts.json';
import receipts from './receipts.json';
import refunds from './refunds.json';
import settings from './settings.json';
import team from './team.json';
import transactions from './transactions.json';

export default {
  common,
  auth,
  onboarding,
  charge,
  cardPresent,
  links,
  documents,
  notes,
  invoices,
  transactions,
  refunds,
  receipts,
  payouts,
  customers,
  team,
  settings,
};
