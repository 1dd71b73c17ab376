import type { ClientResponse } from '../types/api';
import type { LocalReport } from '../types/localReport';

export interface ClientBookEntry extends ClientResponse {
  /** The client exists only in a local report; the server creates it with that report. */
  isLocal: boolean;
}

function getLastUseTime({ lastReportAt, updatedAt }: ClientResponse): number {
  return Date.parse(lastReportAt ?? updatedAt);
}

export function sortByLastUse<Client extends ClientResponse>(clients: Client[]): Client[] {
  return clients
    .map((client) => ({ client, lastUseTime: getLastUseTime(client) }))
    .sort((first, second) => second.lastUseTime - first.lastUseTime)
    .map(({ client }) => client);
}

/** Returns the server's clients and those of `localReports`, once each, most recently used first. */
export function mergeClientBook(
  clients: ClientResponse[],
  localReports: Pick<LocalReport, 'client' | 'createdAt'>[]
): ClientBookEntry[] {
  const entries = clients.map((client) => ({ ...client, isLocal: false }));
  for (const { client, createdAt } of localReports) {
    const entry = entries.find(({ id, email }) => id === client.id || email === client.email);
    if (!entry) {
      entries.push({
        ...client,
        notes: null,
        updatedAt: createdAt,
        lastReportAt: createdAt,
        isLocal: true,
      });
    } else if (Date.parse(createdAt) > getLastUseTime(entry)) {
      entry.lastReportAt = createdAt;
    }
  }
  return sortByLastUse(entries);
}
