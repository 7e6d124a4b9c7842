import { useCurrentUser } from './useCurrentUser';

/** Returns `userId` when it names a team member, and undefined when it is the signed-in user. */
export function useMemberId(userId: string | undefined): string | undefined {
  return userId === useCurrentUser().user.id ? undefined : userId;
}
