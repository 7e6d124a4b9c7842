import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { TestLogin } from '../DevApi';
import type { PreviewDevice } from '../device/PreviewDevice';

export function LoginSection({ device }: { device: PreviewDevice }): ReactElement {
  const logins = useQuery({ queryKey: ['logins'], queryFn: () => device.devApi.listLogins() });
  const signIn = useMutation({
    mutationFn: ({ email, roles }: TestLogin) => {
      // A guard points the camera at cards and passes, not at the gate's poster.
      const target = roles.includes('guard') ? 'none' : 'gate';
      device.updateSettings({ cameraTarget: target });
      return device.signIn(email);
    },
  });
  const error = logins.error ?? signIn.error;

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="logins">
        {logins.data?.map((login) => (
          <button key={login.email} title={login.email} onClick={() => signIn.mutate(login)}>
            {login.fullName}
            <small>
              {login.roles.join(', ')} · {login.organizationName}
            </small>
          </button>
        ))}
      </div>
      {error && <p role="alert">{error.message}</p>}
      <div className="actions">
        <button onClick={() => device.restartApp()}>Restart the app</button>
        <a href="?phone=2" target="_blank">
          Open a second phone
        </a>
      </div>
    </section>
  );
}
