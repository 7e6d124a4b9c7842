export const denialLabels = {
  cardUnknown: 'Not one of your cards',
  cardRevoked: 'Card revoked',
  cardExpired: 'Card expired',
  holderDeactivated: 'Account deactivated',
  cardLocked: 'Too many wrong codes',
  cardCodeInvalid: 'Wrong or old code',
  cardCodeReused: 'Code already used',
  outsideWindow: 'Pass not valid then',
  wrongSite: 'Pass for another site',
  notApproved: 'Visit not approved',
  cancelled: 'Visit cancelled',
  notCheckedIn: 'Never checked in',
};
