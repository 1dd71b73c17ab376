import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SignatureScreen } from './SignatureScreen';
import { buildDraft, createDeferred, renderScreen } from '../../../test-support';
import { drawStroke, PAD_SIZE, STROKE } from '../../../test-support/signaturePad';
import type { Language } from '../../types/api';

const draft = buildDraft();

// The query cache also writes on a timer, so a one-time mock could miss the report's write.
const setItemMock = jest.mocked(AsyncStorage.setItem);
const storeItem = setItemMock.getMockImplementation();

afterEach(() => {
  setItemMock.mockImplementation(storeItem);
});

function renderSignature(signer: 'client' | 'author' = 'client', language: Language = 'en') {
  return renderScreen('Signature', SignatureScreen, {
    params: { reportId: draft.id, signer },
    localReports: [draft],
    language,
    isOffline: true,
  });
}

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' });

async function drawAndConfirm() {
  await drawStroke();
  await fireEvent.press(getConfirmButton());
}

describe('SignatureScreen', () => {
  it.each([
    ['en', 'I have checked this report on GH-482-KL and agree with what it records.'],
    ['fr', 'J’ai vérifié cet état des lieux (GH-482-KL) et j’en approuve le contenu.'],
  ] as const)('shows the agreement in %s', async (language, expectedText) => {
    await renderSignature('client', language);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('disables Confirm when the stroke list is empty', async () => {
    await renderSignature();

    expect(getConfirmButton()).toBeDisabled();
  });

  it('disables Confirm for a lone dot', async () => {
    await renderSignature();

    await drawStroke([
      { x: 50, y: 50 },
      { x: 52, y: 51 },
    ]);

    expect(screen.getByTestId('signature-path')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('removes the strokes on Clear', async () => {
    await renderSignature();
    await drawStroke();

    await fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(screen.queryByTestId('signature-path')).not.toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('clamps a stroke that leaves the pad', async () => {
    await renderSignature();

    await drawStroke([
      { x: 20, y: 80 },
      { x: 900, y: -40 },
    ]);

    expect(screen.getByTestId('signature-path')).toHaveProp('d', 'M20.0 80.0L350.0 0.0');
  });

  it('splits a line of 300 points into 3 paths', async () => {
    await renderSignature();

    await drawStroke(Array.from({ length: 300 }, (_, index) => ({ x: index, y: index })));

    expect(screen.getAllByTestId('signature-path')).toHaveLength(3);
  });

  it('locks the report with the drawn signature', async () => {
    const { getLocalReport } = await renderSignature();

    await drawAndConfirm();

    await waitFor(() =>
      expect(getLocalReport(draft.id)).toMatchObject({
        status: 'sending',
        signature: { ...PAD_SIZE, strokes: [STROKE] },
      })
    );
  });

  it('leaves History and Report detail on the stack after Confirm', async () => {
    const { getRouteNames } = await renderSignature();

    await drawAndConfirm();

    await waitFor(() => expect(getRouteNames()).toEqual(['History', 'ReportDetail']));
  });

  it('confirms once on a double tap', async () => {
    const { services } = await renderSignature();
    await drawStroke();
    const write = createDeferred();
    setItemMock.mockReturnValue(write.promise);

    await userEvent.press(getConfirmButton());
    await userEvent.press(getConfirmButton());
    write.resolve();

    await waitFor(() => expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1));
    expect(screen.queryByText(/already been signed/)).not.toBeOnTheScreen();
  });

  it('keeps the draft and the strokes when the write fails', async () => {
    const { getLocalReport } = await renderSignature();
    await drawStroke();
    setItemMock.mockRejectedValue(new Error('SQLITE_FULL'));

    await fireEvent.press(getConfirmButton());

    expect(await screen.findByText(/Could not save to this phone/)).toBeOnTheScreen();
    expect(screen.getByTestId('signature-path')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeEnabled();
    expect(getLocalReport(draft.id)?.status).toBe('draft');
  });

  it('stores the author’s signature without locking the draft', async () => {
    const { getLocalReport } = await renderSignature('author');

    await drawAndConfirm();

    expect(getLocalReport(draft.id)).toMatchObject({
      status: 'draft',
      authorSignature: { strokes: [STROKE] },
    });
  });
});
