import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '../app/App';
import type { PreviewDevice } from './device/PreviewDevice';
import { ControlPanel } from './panel/ControlPanel';

export function PhoneApp({ device }: { device: PreviewDevice }): ReactElement {
  const launchCount = useStore(device.store, (state) => state.launchCount);
  return <App key={launchCount} services={device.services} apiUrl={device.apiUrl} />;
}

/** The app fills the window, and the control panel opens over it. */
export function NarrowPreview({ device }: { device: PreviewDevice }): ReactElement {
  return (
    <>
      <PhoneApp device={device} />
      <details className="drawer">
        <summary aria-label="Control panel" />
        <ControlPanel device={device} />
      </details>
    </>
  );
}

/** The app runs in a frame of phone size, so that its sheets and window dimensions match one. */
export function WidePreview(): ReactElement {
  const [device, setDevice] = useState<PreviewDevice>();
  const frameParameters = new URLSearchParams(location.search);
  frameParameters.set('view', 'app');

  return (
    <div className="stage">
      <iframe
        title="Lintel"
        src={`?${frameParameters}`}
        onLoad={(event) => setDevice(event.currentTarget.contentWindow?.previewDevice)}
      />
      {device && <ControlPanel device={device} />}
    </div>
  );
}
