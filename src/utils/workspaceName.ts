import type { Translate } from '../locales';
import type { WorkspaceSummary } from '../types/api';

/** A workspace has no name until its manager enters the company's. */
export function getWorkspaceName({ name, role }: WorkspaceSummary, t: Translate): string {
  return name || t(role === 'owner' ? 'common.ownWorkspace' : 'common.teamWorkspace');
}
