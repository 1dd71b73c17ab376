import { File } from 'expo-file-system';

import { createPhotoFileStore } from './photoFileStore';
import { installNativeFetch } from '../../../test-support/device/nativeFetch';
import { API_URL } from '../../../test-support/fakeApi';
import { buildPhoto, buildSignedReport } from '../../../test-support/localReportBuilders';
import { toReportSubmission } from '../../utils/reportSubmission';
import { createApiClient } from '../apiClient';
import { checkHealth } from '../healthService';
import { uploadPhoto } from '../mediaService';
import { submitReport } from '../reportService';

// Not valid UTF-8, so a conversion to text on the way would change it.
const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9]);

function createNativeClient(status: number, body: string) {
  const { fetch, requests } = installNativeFetch({ status, body });
  return { apiClient: createApiClient({ apiUrl: API_URL, fetch, token: 'token-1' }), requests };
}

it("uploads a stored photo's id and bytes as a multipart body", async () => {
  const { apiClient, requests } = createNativeClient(200, '{"remoteKey":"photo-key"}');
  const photoFileStore = createPhotoFileStore();
  const photo = buildPhoto({ id: 'photo-1' });
  new File(photoFileStore.getUri(photo.fileName)).write(new Uint8Array(JPEG_BYTES));

  await uploadPhoto(apiClient, photoFileStore, photo);

  const [{ headers, body }] = requests;
  const boundary = headers.get('Content-Type')?.replace('multipart/form-data; boundary=', '');
  expect(body.toString('latin1').split('\r\n')).toEqual([
    `--${boundary}`,
    'content-disposition: form-data; name="id"',
    '',
    'photo-1',
    `--${boundary}`,
    'content-disposition: form-data; name="file"; filename="photo-1.jpg"',
    '',
    JPEG_BYTES.toString('latin1'),
    `--${boundary}--`,
    '',
  ]);
});

it('sends a report as UTF-8 JSON with the token and the workspace id', async () => {
  const { apiClient, requests } = createNativeClient(200, '{}');
  const report = buildSignedReport({ subject: 'État 汽车 😀' });

  await submitReport(apiClient, report);

  const [{ headers, body }] = requests;
  expect(JSON.parse(body.toString())).toEqual(toReportSubmission(report));
  expect(Object.fromEntries(headers)).toEqual({
    authorization: 'Bearer token-1',
    'content-type': 'application/json',
    'x-workspace-id': report.workspaceId,
  });
});

it('accepts an empty 204 response', async () => {
  const { apiClient } = createNativeClient(204, '');

  expect(await checkHealth(apiClient)).toBe(true);
});

it('rejects with the code of an error response', async () => {
  const { apiClient } = createNativeClient(
    409,
    '{"code":"report_locked","message":"","details":{}}'
  );

  const submission = submitReport(apiClient, buildSignedReport());

  await expect(submission).rejects.toMatchObject({ code: 'report_locked' });
});
