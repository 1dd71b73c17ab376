import { findClientEntry } from './clientBook';
import type { ReportClient } from '../types/localReport';

// Keeps "New client" on screen; the search reaches the other clients.
const RECENT_CLIENT_COUNT = 3;

function includeClient(clients: ReportClient[], client: ReportClient | undefined): ReportClient[] {
  if (!client) return clients;
  const entry = findClientEntry(clients, client);
  return entry ? clients.map((other) => (other === entry ? client : other)) : [client, ...clients];
}

/** Returns the first few `clients`. Each of `includedClients` replaces its own entry, or else comes first. */
export function getRecentClients(
  clients: ReportClient[],
  includedClients: (ReportClient | undefined)[]
): ReportClient[] {
  return includedClients.reduce(includeClient, clients.slice(0, RECENT_CLIENT_COUNT));
}

/** Carries an unsuccessful search over to the new client's form. */
export function prefillClient(id: string, searchText: string): ReportClient {
  const text = searchText.trim();
  const isEmail = text.includes('@');
  return { id, name: isEmail ? '' : text, email: isEmail ? text : '', phone: null };
}
