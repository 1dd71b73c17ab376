import { setAuthorSignature, setClient } from './draftEdits';
import { buildDraft, buildSignature } from '../../test-support/localReportBuilders';

const client = { id: 'client-2', name: 'Hugo Bernard', email: 'hugo@example.com', phone: null };

it('changes a prefilled signer name with the client', () => {
  expect(setClient(buildDraft(), client).signerName).toBe('Hugo Bernard');
});

it('keeps a typed signer name when the client changes', () => {
  expect(setClient(buildDraft({ signerName: 'Léa Moreau' }), client).signerName).toBe('Léa Moreau');
});

it('stores no author signature for an empty pad', () => {
  const draft = setAuthorSignature(buildDraft(), buildSignature({ strokes: [] }));

  expect(draft.authorSignature).toBeNull();
});
