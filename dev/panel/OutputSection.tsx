import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PreviewDevice } from '../device/PreviewDevice';

const URL_PATTERN = /https?:\/\/\S+/;

/** Shows what would leave the app: the latest mail and the latest shared link. */
export function OutputSection({ device }: { device: PreviewDevice }): ReactElement {
  const { system } = device.fakes;
  const { data } = useQuery({
    queryKey: ['output'],
    queryFn: async () => ({
      mail: (await device.devApi.listMail())[0],
      sharedUrl: system.sharedContents.at(-1)?.message.match(URL_PATTERN)?.[0],
    }),
  });

  return (
    <section>
      <h2>Latest mail</h2>
      {data?.mail ? (
        <div className="mail">
          <strong>{data.mail.subject}</strong>
          <small>To {data.mail.to}</small>
          <p>{data.mail.text}</p>
        </div>
      ) : (
        <small>Nothing yet. Sign-in codes and invitations appear here.</small>
      )}
      {data?.sharedUrl && (
        <a href={data.sharedUrl} target="_blank" rel="noreferrer">
          Link shared by the app
        </a>
      )}
    </section>
  );
}
