const CARD_ROUTE_NAMES = {
  tap: 'TapToPay',
  keyed: 'KeyCard',
  scanned: 'ScanCard',
};

/** Returns `[routeName, params]` of the screen that starts paying `draft` by `method`. */
export function getMethodRoute(method, draft) {
  const cardRouteName = CARD_ROUTE_NAMES[method];
  return cardRouteName
    ? [cardRouteName, { draft }]
    : ['Payment', { draft, method }];
}
