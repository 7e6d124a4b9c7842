import type { ComponentType } from 'react';

import type { CardScanMethod, Direction } from '../../api/generated';
import type { GuardGate } from '../../hooks/useGuardGate';

/** What the guard read, with the scanner's settings at that moment. */
export interface Scan {
  /** Stays the same across retries, so that the server repeats its verdict. */
  id: string;
  payload: string;
  method: CardScanMethod;
  gate: GuardGate;
  /** Undefined lets the server flip the person's state. */
  direction: Direction | undefined;
  verifyOnly: boolean;
}

export interface VerdictProps {
  scan: Scan;
  /** Returns to the camera. */
  onScanNext: () => void;
}

export interface TypedFormProps {
  /** Receives the payload that the credential's QR code would carry. */
  onSubmit: (payload: string) => void;
}

/** One kind of thing that people show at a gate. */
export interface CredentialKind {
  label: string;
  matchesPayload: (payload: string) => boolean;
  /** Sends the scan when it mounts, and fills the screen with the result. */
  Verdict: ComponentType<VerdictProps>;
  TypedForm: ComponentType<TypedFormProps>;
}
