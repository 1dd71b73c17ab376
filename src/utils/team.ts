import type { TeamMember, TeamResponse } from '../types/api';

/** A pending invitation holds a seat. */
export function countUsedSeats({ members, invitations }: TeamResponse): number {
  return members.length + invitations.length;
}

export function getMemberName({ displayName, email }: TeamMember): string {
  return displayName || email;
}
