export const SESSION_ACCOUNT_KEY = 'sessionAccount';

// Each user has the following keys under that user's prefix.
export const ACTIVE_WORKSPACE_KEY = 'activeWorkspaceId';
export const LAST_REPORT_TYPE_KEY = 'lastReportType';
export const PICKER_TARGET_KEY = 'pickerTarget';
export const QUERY_CACHE_KEY = 'queryCache';
export const REPORT_KEY_PREFIX = 'report:';

export function getUserKeyPrefix(userId: string): string {
  return `user:${userId}:`;
}
