import { base64 } from '@scure/base';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { getVisitorPhoto, type Visitor } from '../api/generated';
import { getVisitorPhotoQueryKey } from '../api/generated/@tanstack/react-query.gen';
import { radii } from '../theme';
import { joinDetails } from '../utils/format';
import { Avatar } from './Avatar';
import { Column } from './Layout';
import { Text } from './Text';

interface VisitorIdentityProps {
  visitor: Visitor;
  avatarSize: number;
}

/** The visitor's photo or initials, above their name, company and purpose. */
export function VisitorIdentity({ visitor, avatarSize }: VisitorIdentityProps): ReactElement {
  const summary = joinDetails(visitor.company, visitor.purpose);
  return (
    <Column align="center" gap="xs">
      <VisitorAvatar visitor={visitor} size={avatarSize} />
      <Text variant="title" align="center">
        {visitor.name}
      </Text>
      {summary !== '' && (
        <Text variant="caption" color="textSecondary" align="center">
          {summary}
        </Text>
      )}
    </Column>
  );
}

function VisitorAvatar({ visitor, size }: { visitor: Visitor; size: number }): ReactElement {
  const hasPhoto = visitor.photoUrl !== null;
  const { data: uri } = useQuery({
    queryKey: getVisitorPhotoQueryKey({ path: { id: visitor.id } }),
    queryFn: ({ signal }) => fetchPhotoDataUri(visitor.id, signal),
    enabled: hasPhoto,
    staleTime: Infinity,
  });

  if (!hasPhoto || !uri) return <Avatar name={visitor.name} size={size} />;
  return (
    <Image
      accessible
      aria-label={`Photo of ${visitor.name}`}
      source={{ uri }}
      style={{ width: size, height: size, borderRadius: radii.full }}
    />
  );
}

/** A data URI keeps the photo out of the system's unencrypted image cache. */
async function fetchPhotoDataUri(visitorId: string, signal: AbortSignal): Promise<string> {
  const response: { data: unknown } = await getVisitorPhoto({
    path: { id: visitorId },
    responseType: 'arraybuffer',
    signal,
  });
  return `data:image/jpeg;base64,${base64.encode(new Uint8Array(response.data as ArrayBuffer))}`;
}
