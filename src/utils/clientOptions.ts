import type { ReportClient } from '../types/localReport';

// Keeps "New client" on screen; the search reaches the other clients.
const RECENT_CLIENT_COUNT = 3;

/** Returns the first few `clients`. `selectedClient` replaces its own entry, or else comes first. */
export function getRecentClients(
  clients: ReportClient[],
  selectedClient?: ReportClient
): ReportClient[] {
  const options = clients.slice(0, RECENT_CLIENT_COUNT);
  if (!selectedClient) return options;

  const selectedIndex = options.findIndex(
    ({ id, email }) => id === selectedClient.id || email === selectedClient.email
  );
  return selectedIndex >= 0
    ? options.map((client, index) => (index === selectedIndex ? selectedClient : client))
    : [selectedClient, ...options].slice(0, RECENT_CLIENT_COUNT);
}

/** Carries an unsuccessful search over to the new client's form. */
export function prefillClient(id: string, searchText: string): ReportClient {
  const text = searchText.trim();
  const isEmail = text.includes('@');
  return { id, name: isEmail ? '' : text, email: isEmail ? text : '', phone: null };
}
