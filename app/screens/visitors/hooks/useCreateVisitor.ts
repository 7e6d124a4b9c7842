import { createVisitor, uploadVisitorPhoto, type Visitor } from '../../../api/generated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRequestId } from '../../../hooks/useRequestId';
import {
  getScheduledWindow,
  getWalkInWindow,
  type CapturedPhoto,
  type VisitorFormOutput,
} from '../visitorForm';
import { useVisitorMutation } from './useVisitorMutation';

/** Returns the form's submit function. The photo goes first, so a refused one creates no visit. */
export function useCreateVisitor(
  isWalkIn: boolean,
): (values: VisitorFormOutput) => Promise<Visitor> {
  const { user, serverClockOffsetMs } = useCurrentUser();
  const formatter = useFormatter();
  const requestId = useRequestId();

  async function sendVisitor(values: VisitorFormOutput): Promise<{ data: Visitor }> {
    const { name, phone, company, purpose, siteId, host, photo } = values;
    if (photo) await uploadPhoto(photo);
    const visitWindow = isWalkIn
      ? getWalkInWindow(values, Date.now() + serverClockOffsetMs)
      : getScheduledWindow(values, formatter);
    return createVisitor({
      body: {
        id: requestId,
        name,
        phone,
        company,
        purpose,
        siteId,
        hostId: host.id,
        photoId: photo?.id,
        approve: values.approve && host.id === user.id,
        ...visitWindow,
      },
    });
  }

  function getToastMessage({ status, hostId, hostName }: Visitor): string {
    if (status === 'approved') return 'Pass created';
    return hostId === user.id ? 'Visit saved' : `Sent to ${hostName}`;
  }

  return useVisitorMutation(sendVisitor, getToastMessage).mutateAsync;
}

async function uploadPhoto({ id, file }: CapturedPhoto): Promise<void> {
  const formData = new FormData();
  file.appendTo(formData, 'photo');
  // The generated serializer would turn a React Native file part into a string.
  await uploadVisitorPhoto({ path: { id }, body: formData as never, bodySerializer: null });
}
