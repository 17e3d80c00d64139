export const METHOD_ICONS = {
  tap: 'contactless-payment',
  qr: 'qrcode',
  link: 'link-variant',
  keyed: 'credit-card-outline',
  scanned: 'credit-card-scan-outline',
  wallet: 'wallet-outline',
};

export const TRANSACTION_STATE_TONES = {
  pending: 'warning',
  requires_auth: 'warning',
  succeeded: 'success',
  failed: 'error',
  refunded: 'neutral',
  partially_refunded: 'neutral',
};

export const PAYABLE_STATE_TONES = {
  active: 'info',
  draft: 'neutral',
  sent: 'info',
  viewed: 'info',
  overdue: 'error',
  paid: 'success',
  expired: 'neutral',
  void: 'neutral',
};
