export const accessMethodLabels = {
  nfc: 'NFC tag',
  qr: 'QR code',
  ble: 'Bluetooth',
  manual: 'Typed code',
};

export const locationStatusAppearances = {
  inside: { label: 'Inside site area', tone: 'success' },
  outside: { label: 'Outside site area', tone: 'warning' },
  unverified: { label: 'Location unverified', tone: 'warning' },
} as const;

export const reviewReasonLabels = {
  locationUnverified: 'Location unverified',
  clockSkew: 'Phone clock was wrong',
  lateSync: 'Synced days later',
};

export const requestKindLabels = {
  correction: 'Correction',
  supervisorMark: 'Marked present',
  punchReview: 'Punch review',
};

export const attendanceStatusAppearances = {
  present: { label: 'Present', tone: 'success' },
  leave: { label: 'Leave', tone: 'accent' },
  autoOut: { label: 'Auto out', tone: 'warning' },
  corrected: { label: 'Edited', tone: 'info' },
  absent: { label: 'Absent', tone: 'danger' },
} as const;
