import { z } from 'zod';

import { emailSchema } from './validation';
import type { TeamMember, TeamResponse } from '../types/api';

export const invitationSchema = z.object({ email: emailSchema });

/** A pending invitation holds a seat. */
export function countUsedSeats({ members, invitations }: TeamResponse): number {
  return members.length + invitations.length;
}

export function getMemberName({ displayName, email }: TeamMember): string {
  return displayName || email;
}
