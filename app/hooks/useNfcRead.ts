import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useIsForeground } from './useIsForeground';

const errorMessages = {
  cancelled: null,
  timeout: 'Nothing was in range. Hold your phone closer and try again.',
  failed: 'That couldn’t be read. Hold your phone still and try again.',
};

interface NfcReadOptions {
  kind: 'readTagId' | 'readText';
  /** Tells the user what to hold the phone to. */
  prompt: string;
  onRead: (value: string) => void;
}

export interface NfcRead {
  prompt: string;
  isReading: boolean;
  /** Why the last read failed, or null. */
  errorMessage: string | null;
  startRead: () => void;
  /** Stops the radio and clears the error. */
  cancelRead: () => void;
}

/** Reads one NFC value at a time, and stops the radio on unmount, on blur and in the background. */
export function useNfcRead({ kind, prompt, onRead }: NfcReadOptions): NfcRead {
  const { nfc } = useServices();
  const isForeground = useIsForeground();
  const isScreenFocused = useIsFocused();
  const controllerRef = useRef<AbortController | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), [isForeground, isScreenFocused]);

  async function readValue(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setIsReading(true);
    setErrorMessage(null);
    const result = await nfc[kind]({ prompt, signal: controllerRef.current.signal });
    controllerRef.current = null;
    setIsReading(false);
    if (result.status === 'read') onRead(result.value);
    else setErrorMessage(errorMessages[result.status]);
  }

  function cancelRead(): void {
    controllerRef.current?.abort();
    setErrorMessage(null);
  }

  return { prompt, isReading, errorMessage, startRead: () => void readValue(), cancelRead };
}

/** Checked again on every return to the foreground, since the user may have switched NFC on. */
export function useIsNfcOn(): boolean {
  const { nfc } = useServices();
  const { data } = useQuery({
    queryKey: ['nfcStatus'],
    queryFn: () => nfc.getStatus(),
    staleTime: 0,
  });
  return data === 'on';
}
