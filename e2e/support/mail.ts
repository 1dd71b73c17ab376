import { expect } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import { callApi } from './api';
import { API_URL } from './environment';

interface Mail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

/** Returns the messages to `address` whose subject contains `subjectText`, newest first. */
export async function listMails(address: string, subjectText = ''): Promise<Mail[]> {
  const mails = await callApi<Mail[]>({}, 'GET', `/dev/mails?to=${encodeURIComponent(address)}`);
  return mails.filter((mail) => mail.subject.includes(subjectText));
}

export async function waitForMail(address: string, subjectText = ''): Promise<Mail> {
  await expect
    .poll(() => listMails(address, subjectText), { intervals: [200] })
    .not.toHaveLength(0);
  const [newestMail] = await listMails(address, subjectText);
  return newestMail;
}

/** Waits until the newest message to `address` holds a code. */
export async function waitForSignInCode(address: string): Promise<string> {
  const readCode = async () => /\b\d{6}\b/.exec((await waitForMail(address)).text)?.[0] ?? '';
  await expect.poll(readCode, { intervals: [200] }).not.toBe('');
  return readCode();
}

// unpdf is held at 1.0: versions 1.4 and 3 call APIs that Node 20 lacks.
export async function readAttachedPdf(mail: Mail) {
  const response = await fetch(`${API_URL}/dev/mails/${mail.id}/attachments/0`);
  const pdf = await getDocumentProxy(new Uint8Array(await response.arrayBuffer()));
  const { text } = await extractText(pdf, { mergePages: true });
  const images = await extractImages(pdf, 1);
  return {
    text: text.replace(/\s+/g, ' '),
    firstPageImageSizes: images.map(({ width, height }) => ({ width, height })),
  };
}
