import { emailSchema } from './validation';
import type { ClientResponse } from '../types/api';
import type { LocalReport, ReportClient } from '../types/localReport';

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

/** Matches by id or else by address, as the server does for a report's client. */
export function findClientEntry<Entry extends ReportClient>(
  entries: Entry[],
  client: ReportClient
): Entry | undefined {
  return entries.find(({ id }) => id === client.id) ?? findClientByEmail(entries, client.email);
}

/** `typedEmail` may have capitals and surrounding spaces. */
export function findClientByEmail<Entry extends ReportClient>(
  entries: Entry[],
  typedEmail: string,
  excludedClientId?: string
): Entry | undefined {
  const expectedEmail = emailSchema.safeParse(typedEmail).data;
  return entries.find(({ id, email }) => email === expectedEmail && id !== excludedClientId);
}

/** Returns a signed report's client, or its book entry if that was edited after the signing. */
export function getCurrentClient(
  clients: ClientResponse[],
  signedClient: ReportClient,
  signedAt: string
): ReportClient {
  const entry = findClientEntry(clients, signedClient);
  return entry && Date.parse(entry.updatedAt) > Date.parse(signedAt) ? entry : signedClient;
}

/** Returns the server's clients and those of `localReports`, once each, most recently used first. */
export function mergeClientBook(
  clients: ClientResponse[],
  localReports: Pick<LocalReport, 'client' | 'createdAt'>[]
): ClientBookEntry[] {
  const entries = clients.map((client) => ({ ...client, isLocal: false }));
  for (const { client, createdAt } of localReports) {
    const entry = findClientEntry(entries, client);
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
