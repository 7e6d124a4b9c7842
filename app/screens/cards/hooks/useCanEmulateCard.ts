import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';

/** Checked again on every return to the foreground, since the user may have switched NFC on. */
export function useCanEmulateCard(): boolean {
  const { cardEmulation } = useServices();
  const { data } = useQuery({
    queryKey: ['canEmulateCard'],
    queryFn: () => cardEmulation.isAvailable(),
    staleTime: 0,
    gcTime: 0,
  });
  return data ?? false;
}
