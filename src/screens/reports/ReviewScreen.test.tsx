import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReviewScreen } from './ReviewScreen';
import {
  buildAccount,
  buildDraft,
  buildLinkedSnapshot,
  buildPhoto,
  buildPlanStatus,
  buildSignature,
  buildSignedReport,
  buildZone,
  renderScreen,
} from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import type { RenderOptions } from '../../../test-support/renderWithProviders';
import type { DraftReport } from '../../types/localReport';

const reportId = 'draft-1';

function renderReview(overrides: Partial<DraftReport> = {}, options: RenderOptions = {}) {
  return renderScreen('Review', ReviewScreen, {
    params: { reportId },
    localReports: [buildDraft({ id: reportId, ...overrides })],
    ...options,
  });
}

describe('ReviewScreen', () => {
  it('shows the report fields', async () => {
    await renderReview({ reportFields: [{ id: 'mileage', label: 'Mileage', value: '48,210 km' }] });

    expect(screen.getByText('48,210 km')).toBeOnTheScreen();
  });

  it('fills in an empty field from its chip', async () => {
    const { getLocalReport } = await renderReview({
      reportFields: [{ id: 'fuel', label: 'Fuel', value: '' }],
    });

    await pressButton('Add Fuel');
    await pressButton('75%');

    await waitFor(() => expect(getLocalReport(reportId)?.reportFields[0].value).toBe('75%'));
  });

  it('counts only the empty fields in its warning', async () => {
    await renderReview({
      reportFields: [
        { id: 'fuel', label: 'Fuel', value: '' },
        { id: 'keys', label: 'Keys', value: '2' },
      ],
    });

    expect(screen.getByText('1 detail not filled in')).toBeOnTheScreen();
  });

  it('prefills the signer’s name with the client’s', async () => {
    await renderReview();

    expect(screen.getByLabelText('Signer’s name')).toHaveDisplayValue('Camille Laurent');
  });

  it('stores the general comment as it is typed', async () => {
    const { getLocalReport } = await renderReview();

    await fireEvent.changeText(screen.getByLabelText('General comment'), 'Both keys handed over.');

    expect(getLocalReport(reportId)?.generalComment).toBe('Both keys handed over.');
  });

  it('opens an uninspected zone from its chip', async () => {
    const zone = buildZone({ name: 'Documents' });
    const { getCurrentRoute } = await renderReview({ zones: [zone] });

    await pressButton('Inspect Documents');

    expect(getCurrentRoute()).toMatchObject({ name: 'ZoneCapture', params: { zoneId: zone.id } });
  });

  describe('Sign', () => {
    it('opens the client’s pad', async () => {
      const { getCurrentRoute } = await renderReview();

      await pressButton('Sign');

      await waitFor(() =>
        expect(getCurrentRoute()?.params).toEqual({ reportId, signer: 'client' })
      );
    });

    it('opens Plans when no credit is left', async () => {
      const routes = { 'GET /plan': buildPlanStatus({ remainingCreditCount: 0 }) };
      const { getCurrentRoute } = await renderReview({}, { routes });

      await pressButton('Sign');

      await waitFor(() => expect(getCurrentRoute()?.name).toBe('Plans'));
    });

    it.each([
      ['Add a zone to sign', { zones: [] }],
      ['Add a photo or a note to sign', { zones: [buildZone()] }],
      ['Enter the signer’s name to sign', { signerName: ' ' }],
    ])('is disabled with "%s"', async (expectedText, overrides) => {
      await renderReview(overrides);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
    });

    it('opens the draft’s details from an invalid client address', async () => {
      const client = { ...buildDraft().client, email: 'camille@' };
      const { getCurrentRoute } = await renderReview({ client });

      await pressButton(/Correct the client’s e-mail/);

      expect(getCurrentRoute()?.name).toBe('DraftDetails');
    });
  });

  describe('author', () => {
    const namelessOptions = {
      account: buildAccount({ displayName: '' }),
      routes: { 'PATCH /account': buildAccount() },
      isOffline: true,
    };

    async function enterNameAndSign() {
      await fireEvent.changeText(screen.getByLabelText('Your name'), ' Marc Petit ');
      await pressButton('Sign');
    }

    it('takes the profile’s name without asking', async () => {
      const { getLocalReport } = await renderReview({ authorName: '' });

      expect(getLocalReport(reportId)?.authorName).toBe('Marc Petit');
      expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
    });

    it('prefills the name of a queued report while the profile has none', async () => {
      const localReports = [
        buildDraft({ id: reportId, authorName: '' }),
        buildSignedReport({ authorName: 'Inès Garcia' }),
      ];

      await renderReview({}, { ...namelessOptions, localReports });

      expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Inès Garcia');
    });

    it('signs offline with a typed name', async () => {
      const { getCurrentRoute } = await renderReview({ authorName: '' }, namelessOptions);

      await enterNameAndSign();

      await waitFor(() => expect(getCurrentRoute()?.name).toBe('Signature'));
    });

    it('saves a name typed offline to the profile after the reconnection', async () => {
      const { api, setOnline } = await renderReview({ authorName: '' }, namelessOptions);
      await enterNameAndSign();

      await setOnline(true);

      await waitFor(() =>
        expect(api.getRequests('PATCH /account')).toMatchObject([
          { body: { displayName: 'Marc Petit' } },
        ])
      );
    });

    it('suggests the author’s signature for housing', async () => {
      const { getCurrentRoute } = await renderReview({ type: 'housing', direction: 'move_in' });

      await pressButton(/Add your own signature first/);

      expect(getCurrentRoute()?.params).toEqual({ reportId, signer: 'author' });
    });

    it('removes the author’s signature', async () => {
      const { getLocalReport } = await renderReview({ authorSignature: buildSignature() });

      await pressButton('Remove your signature');

      expect(getLocalReport(reportId)?.authorSignature).toBeNull();
    });
  });

  describe('linked draft', () => {
    const mileage = { id: 'mileage', label: 'Mileage', value: '48,210 km' };
    const linkedReport = buildLinkedSnapshot({ reportFields: [mileage] });
    const [linkedZone] = linkedReport.zones;
    const zone = buildZone({ linkedZoneId: linkedZone.id, photos: [buildPhoto()] });

    it.each([
      ['damaged', 1],
      ['good', 0],
      [null, 0],
    ] as const)('shows Worse from good to %s %i time(s)', async (condition, expectedCount) => {
      await renderReview({ linkedReport, zones: [{ ...zone, condition }] });

      expect(screen.queryAllByText('Worse')).toHaveLength(expectedCount);
    });

    it('names added and removed zones', async () => {
      await renderReview({ linkedReport, zones: [buildZone({ name: 'Roof' })] });

      expect(screen.getByText('Added')).toBeOnTheScreen();
      expect(screen.getByText('Removed')).toBeOnTheScreen();
    });

    it('shows a field’s earlier value', async () => {
      await renderReview({ linkedReport, reportFields: [{ ...mileage, value: '48,900 km' }] });

      expect(screen.getByText('Handover: 48,210 km')).toBeOnTheScreen();
    });

    it('opens an earlier photo in the viewer', async () => {
      const { getCurrentRoute } = await renderReview({ linkedReport, zones: [zone] });

      await pressButton('Front, earlier photo 1');

      expect(getCurrentRoute()).toMatchObject({
        name: 'PhotoViewer',
        params: { photoId: linkedZone.photos[0].id, isEarlier: true },
      });
    });
  });
});
