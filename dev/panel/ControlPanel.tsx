import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PreviewDevice } from '../device/PreviewDevice';
import { CodeSection } from './CodeSection';
import { HardwareSection } from './HardwareSection';
import { LoginSection } from './LoginSection';
import { OutputSection } from './OutputSection';

const POLL_INTERVAL_MS = 2000;

const queryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: POLL_INTERVAL_MS, retry: false } },
});

export function ControlPanel({ device }: { device: PreviewDevice }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel">
        <LoginSection device={device} />
        <OutputSection device={device} />
        <HardwareSection device={device} />
        <CodeSection device={device} />
      </aside>
    </QueryClientProvider>
  );
}
