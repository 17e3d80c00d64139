import * as cardPresent from '../screens/CardPresent/routes';
import * as charge from '../screens/Charge/routes';
import * as customers from '../screens/Customers/routes';
import * as invoices from '../screens/Invoices/routes';
import * as links from '../screens/Links/routes';
import * as onboarding from '../screens/Onboarding/routes';
import * as payouts from '../screens/Payouts/routes';
import * as refunds from '../screens/Refunds/routes';
import * as settings from '../screens/Settings/routes';
import * as team from '../screens/Team/routes';
import * as transactions from '../screens/Transactions/routes';

const FEATURES = [
  onboarding,
  charge,
  cardPresent,
  links,
  invoices,
  transactions,
  refunds,
  payouts,
  customers,
  team,
  settings,
];

/**
 * Each feature's `routes.js` exports `screens`, which maps a route name to a component or to
 * `{component, options}`. It may also export `BackgroundTask`, a component without a view that
 * stays mounted while a member is signed in.
 */
export const memberScreens = Object.assign(
  {},
  ...FEATURES.map(feature => feature.screens),
);

export const backgroundTasks = FEATURES.map(
  feature => feature.BackgroundTask,
).filter(Boolean);
