import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportSetupScreen } from './ReportSetupScreen';
import {
  buildClient,
  buildPlanStatus,
  buildReportDetail,
  buildZoneDetail,
  createErrorResponse,
  renderScreen,
} from '../../../test-support';

const CLIENTS = ['Camille Laurent', 'Hugo Bernard', 'Nadia Benali', 'Zoé Martin'].map(
  (name, index) =>
    buildClient({
      id: `client-${index}`,
      name,
      email: `client${index}@example.com`,
      lastReportAt: `2027-01-0${8 - index}T09:00:00.000Z`,
    })
);

type SetupOptions = Parameters<typeof renderScreen<'ReportSetup'>>[2];

async function renderSetup(options: SetupOptions = {}) {
  const rendered = await renderScreen('ReportSetup', ReportSetupScreen, {
    ...options,
    routes: { 'GET /clients': CLIENTS, ...options.routes },
  });
  await screen.findByText('What are you inspecting?');

  async function submitSetup() {
    await fireEvent.press(screen.getByRole('button', { name: /^Continue/ }));
    await waitFor(() => expect(rendered.getCurrentRoute()?.name).not.toBe('ReportSetup'));
    return rendered.getLocalReports()[0];
  }
  return { ...rendered, submitSetup };
}

async function fillForm(subjectLabel = 'Plate number') {
  await fireEvent.changeText(screen.getByLabelText(subjectLabel), ' GH-482-KL ');
  await fireEvent.press(await screen.findByText('Hugo Bernard'));
}

async function typeNewClient(name: string, email: string) {
  await fireEvent.press(screen.getByText('New client'));
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await fireEvent.changeText(screen.getByLabelText('E-mail'), email);
}

describe('creating a draft', () => {
  it('stores the subject, the client and the vehicle zones', async () => {
    const { submitSetup } = await renderSetup();
    await fillForm();

    const draft = await submitSetup();

    expect(draft).toMatchObject({ subject: 'GH-482-KL', client: { id: 'client-1' } });
    expect(draft.zones.map(({ name }) => name).join()).toBe(
      'Front,Rear,Left side,Right side,Rims,Interior,Documents'
    );
  });

  it('replaces Setup with the editor', async () => {
    const { submitSetup, getRouteNames } = await renderSetup();
    await fillForm();

    await submitSetup();

    expect(getRouteNames()).toEqual(['History', 'ZonesEditor']);
  });

  it('stores the direction of a housing report', async () => {
    const { submitSetup } = await renderSetup();
    await fireEvent.press(screen.getByText('Housing'));
    await fireEvent.press(screen.getByText('Move-out'));
    await fillForm('Address');

    expect(await submitSetup()).toMatchObject({ type: 'housing', direction: 'move_out' });
  });

  it('names each missing input', async () => {
    await renderSetup();

    await fireEvent.press(screen.getByText('Continue with 7 zones'));

    expect(await screen.findByText('Enter the plate number.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a client or add a new one.')).toBeOnTheScreen();
  });

  it('opens Plans instead when the credit count is zero', async () => {
    const routes = {
      'GET /plan': buildPlanStatus({ remainingCreditCount: 0, discoveryCreditCount: 0 }),
    };
    const { submitSetup, getCurrentRoute } = await renderSetup({ routes });
    await fillForm();

    expect(await submitSetup()).toBeUndefined();
    expect(getCurrentRoute()?.name).toBe('Plans');
  });

  it('asks before discarding a typed subject', async () => {
    await renderSetup();
    await fillForm();

    await fireEvent.press(screen.getByLabelText('Back'));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('choosing the client', () => {
  it('preselects the clientId parameter', async () => {
    await renderSetup({ params: { clientId: 'client-3' } });

    expect(await screen.findByRole('radio', { name: /Zoé Martin/ })).toBeChecked();
  });

  it('finds a client who is not recent, ignoring accents', async () => {
    await renderSetup();

    await fireEvent.changeText(await screen.findByLabelText('Search clients'), 'ZOE');

    expect(screen.getByText('Zoé Martin')).toBeOnTheScreen();
    expect(screen.queryByText('Hugo Bernard')).toBeNull();
  });

  it('adds a new client offline', async () => {
    const { submitSetup } = await renderSetup({ isOffline: true });
    await fireEvent.changeText(screen.getByLabelText('Plate number'), 'GH-482-KL');

    await typeNewClient('Léa Moreau', ' Lea@Example.com ');
    await fireEvent.press(screen.getByText('Add client'));
    await screen.findByText('lea@example.com');

    expect((await submitSetup()).client).toMatchObject({
      name: 'Léa Moreau',
      email: 'lea@example.com',
      phone: null,
    });
  });

  it('offers the existing client for a known address', async () => {
    await renderSetup();

    await typeNewClient('Z. Martin', 'Client3@example.com ');
    await fireEvent.press(await screen.findByText('Choose Zoé Martin'));

    expect(screen.getByRole('radio', { name: /Zoé Martin/ })).toBeChecked();
  });
});

describe('copying a report', () => {
  const sourceReport = buildReportDetail({
    type: 'free',
    zones: [buildZoneDetail({ name: 'Bucket', note: 'Bent tooth', condition: 'damaged' })],
    reportFields: [{ label: 'Contract number', value: '2027-014' }],
  });
  const params = { sourceReportId: sourceReport.id };

  it('copies the zone names and field labels without their content', async () => {
    const { submitSetup } = await renderSetup({
      params,
      routes: { 'GET /reports/{id}': sourceReport },
    });
    await fillForm('Item or event');

    expect(await submitSetup()).toMatchObject({
      zones: [{ name: 'Bucket', note: '', condition: null, photos: [] }],
      reportFields: [{ label: 'Contract number', value: '' }],
    });
  });

  it('uses the standard zones once another type is selected', async () => {
    await renderSetup({ params, routes: { 'GET /reports/{id}': sourceReport } });

    await fireEvent.press(screen.getByText('Housing'));

    expect(screen.getByText('Continue with 5 zones')).toBeOnTheScreen();
  });

  it('offers a retry when the source report fails to load', async () => {
    const routes = { 'GET /reports/{id}': createErrorResponse(500, 'internal_error') };

    await renderScreen('ReportSetup', ReportSetupScreen, { params, routes });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
