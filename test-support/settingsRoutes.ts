import { buildMediaLink, WORKSPACE_ID } from './apiBuilders';
import type { ApiRoutes, RecordedRequest } from './fakeApi';
import type { WorkspaceResponse } from '../src/types/api';

/** The workspace routes, over one workspace whose fields PATCH changes. */
export function createSettingsRoutes(overrides: Partial<WorkspaceResponse> = {}): ApiRoutes {
  const workspace: WorkspaceResponse = {
    id: WORKSPACE_ID,
    name: 'Rhône Location',
    address: '12 quai Perrache',
    logoKey: null,
    extraAddresses: [],
    role: 'owner',
    ...overrides,
  };

  return {
    'GET /workspace': workspace,
    'PATCH /workspace': ({ body }: RecordedRequest) => Object.assign(workspace, body),
    'PUT /workspace/logo': { logoKey: 'new-logo-key' },
    'DELETE /workspace/logo': null,
    'GET /media/{key}/link': buildMediaLink(),
  };
}
