import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PreviewDevice } from '../device/PreviewDevice';

export function CodeSection({ device }: { device: PreviewDevice }): ReactElement {
  const logins = useQuery({ queryKey: ['logins'], queryFn: () => device.devApi.listLogins() });
  const presentCard = useMutation({ mutationFn: (email: string) => device.presentCard(email) });

  return (
    <section>
      <h2>Show to the open scanner</h2>
      <div className="logins">
        {logins.data?.map((login) => (
          <button key={login.email} onClick={() => presentCard.mutate(login.email)}>
            Card of {login.fullName}
          </button>
        ))}
      </div>
      {presentCard.error && <p role="alert">{presentCard.error.message}</p>}
      <form className="actions" action={(form) => device.presentCode(String(form.get('code')))}>
        <input name="code" aria-label="Text to present" placeholder="Pass code or any text" />
        <button>Show</button>
      </form>
    </section>
  );
}
