import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PreviewDevice } from '../device/PreviewDevice';
import { SETTING_CONTROLS } from './settingControls';

export function HardwareSection({ device }: { device: PreviewDevice }): ReactElement {
  const { settings, gates } = useStore(device.store);
  useQuery({ queryKey: ['gates'], queryFn: () => device.refreshGates().then(() => null) });

  return (
    <section>
      <h2>Phone</h2>
      <label>
        At gate
        <select
          value={settings.gate?.id ?? ''}
          onChange={({ target }) => device.updateSettings({ gate: gates[target.selectedIndex] })}
        >
          {gates.map(({ id, name, siteName }) => (
            <option key={id} value={id} label={`${name}, ${siteName}`} />
          ))}
        </select>
      </label>
      {SETTING_CONTROLS.map(({ key, label, options }) => (
        <label key={key}>
          {label}
          <select
            value={String(settings[key])}
            onChange={({ target }) =>
              device.updateSettings({ [key]: Object.values(options)[target.selectedIndex] })
            }
          >
            {Object.entries(options).map(([optionLabel, value]) => (
              <option key={optionLabel} value={String(value)} label={optionLabel} />
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
