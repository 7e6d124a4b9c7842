import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Direction, PunchMethod } from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { useAppNavigation } from '../../../hooks/navigation';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNfcRead, type NfcRead } from '../../../hooks/useNfcRead';
import type { OwnPunchStatus } from '../../../hooks/usePunchStatus';
import type { Refusal } from '../../../offline/punchQueue';
import { getPunchAgeMs } from '../../../offline/punchState';
import { showToast } from '../../../store/toastStore';
import type { GateProof } from '../utils/gateProof';
import type { PunchLocationState } from './usePunchLocation';
import { useSubmitPunch } from './useSubmitPunch';

const REVERSAL_WINDOW_MS = 60_000;

type PunchStep =
  | { name: 'idle' | 'submitting' }
  | { name: 'confirmingReversal' | 'scanningCode' | 'findingBeacon'; direction: Direction }
  | { name: 'refused'; refusal: Refusal };

export interface PunchAttempt {
  step: PunchStep;
  nfcRead: NfcRead;
  /** Asks for confirmation first when the punch would reverse one made in the last minute. */
  startPunch: (direction: Direction) => void;
  readGate: (direction: Direction) => void;
  submitProof: (proof: GateProof) => Promise<void>;
  cancelPunch: () => void;
}

/** Takes one punch from the button, through reading the gate, to its result or refusal. */
export function usePunchAttempt(
  method: PunchMethod,
  { lastPunch, sites }: OwnPunchStatus,
  location: PunchLocationState,
): PunchAttempt {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { serverClockOffsetMs } = useCurrentUser();
  const submitPunch = useSubmitPunch(sites, location);
  const [step, setStep] = useState<PunchStep>({ name: 'idle' });
  // Cleared by the first proof, so a double tap or a second reading cannot make a second punch.
  const pendingDirectionRef = useRef<Direction | null>(null);

  const nfcRead = useNfcRead({
    kind: 'readTagId',
    prompt: 'Hold your phone to the gate tag',
    onRead: (nfcTagId) => void submitProof({ method: 'nfc', nfcTagId }),
  });

  function startPunch(direction: Direction): void {
    const isReversal =
      lastPunch !== undefined &&
      lastPunch.origin !== 'auto' &&
      lastPunch.direction !== direction &&
      getPunchAgeMs(lastPunch, Date.now(), serverClockOffsetMs) < REVERSAL_WINDOW_MS;

    if (isReversal) setStep({ name: 'confirmingReversal', direction });
    else readGate(direction);
  }

  function readGate(direction: Direction): void {
    pendingDirectionRef.current = direction;
    if (method === 'nfc') {
      setStep({ name: 'idle' });
      nfcRead.startRead();
    } else {
      setStep({ name: method === 'qr' ? 'scanningCode' : 'findingBeacon', direction });
    }
  }

  async function submitProof(proof: GateProof): Promise<void> {
    const direction = pendingDirectionRef.current;
    if (direction === null) return;
    pendingDirectionRef.current = null;

    setStep({ name: 'submitting' });
    const outcome = await submitPunch(direction, proof);

    if (outcome.status === 'rejected') {
      haptics.playFeedback('error');
      setStep({ name: 'refused', refusal: outcome.refusal });
      if (!navigation.isFocused()) showToast('Your punch was not recorded', 'error');
      return;
    }
    haptics.playFeedback(outcome.status === 'accepted' ? 'success' : 'warning');
    setStep({ name: 'idle' });
    navigation.navigate('PunchResult', { outcome });
  }

  function cancelPunch(): void {
    if (step.name === 'submitting') return;
    pendingDirectionRef.current = null;
    nfcRead.cancelRead();
    setStep({ name: 'idle' });
  }

  // A tab stays mounted when it is left, so leaving has to stop the camera and the radios.
  const handleBlur = useEffectEvent(cancelPunch);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useAndroidBack(useIsFocused() && step.name !== 'idle', cancelPunch);

  return { step, nfcRead, startPunch, readGate, submitProof, cancelPunch };
}
