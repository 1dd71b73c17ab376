import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportFieldChips } from './ReportFieldChips';
import { buildDraft, buildLinkedSnapshot, renderWithProviders } from '../../../test-support';
import { MAX_FIELDS_PER_REPORT } from '../../constants/limits';
import type { DraftReport } from '../../types/localReport';

const MILEAGE = { id: 'field-1', label: 'Mileage', value: '30,000 mi' };
const LINKED_DRAFT = {
  reportFields: [{ ...MILEAGE, value: '' }],
  linkedReport: buildLinkedSnapshot({ reportFields: [MILEAGE] }),
};

async function renderFields(overrides: Partial<DraftReport> = {}) {
  const draft = buildDraft(overrides);
  const { getLocalReport } = await renderWithProviders(<ReportFieldChips reportId={draft.id} />, {
    localReports: [draft],
  });
  return { getFields: () => getLocalReport(draft.id)?.reportFields };
}

it('stores a preset with one tap', async () => {
  const { getFields } = await renderFields();
  await fireEvent.press(screen.getByLabelText('Add Fuel'));

  await fireEvent.press(screen.getByText('75%'));

  await waitFor(() => expect(getFields()).toMatchObject([{ label: 'Fuel', value: '75%' }]));
});

it('keeps a typed value when the sheet is closed', async () => {
  await renderFields();
  await fireEvent.press(screen.getByLabelText('Add Mileage'));
  await fireEvent.changeText(screen.getByLabelText('Value in km'), '48210');

  await fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('48,210 km')).toBeOnTheScreen();
});

it('stores nothing when no value was typed', async () => {
  const { getFields } = await renderFields();
  await fireEvent.press(screen.getByLabelText('Add Mileage'));

  await fireEvent.press(screen.getByText('Done'));

  await waitFor(() => expect(screen.queryByText('Done')).toBeNull());
  expect(getFields()).toEqual([]);
});

it.each(['Water meter', 'Electricity meter'])('opens the decimal keypad for %s', async (label) => {
  await renderFields({ type: 'housing', direction: 'move_in' });

  await fireEvent.press(screen.getByLabelText(`Add ${label}`));

  expect(screen.getByLabelText(/^Value in/)).toHaveProp('inputMode', 'decimal');
});

it('stores consecutive fields without reopening the sheet', async () => {
  const { getFields } = await renderFields();
  await fireEvent.press(screen.getByLabelText('Add Fuel'));
  await fireEvent.changeText(screen.getByLabelText('Value in %'), '60');

  await fireEvent.press(screen.getByText('Next: Keys'));
  await fireEvent.changeText(await screen.findByLabelText('Value'), '2');
  await fireEvent.press(screen.getByText('Done'));

  await waitFor(() =>
    expect(getFields()).toMatchObject([
      { label: 'Fuel', value: '60%' },
      { label: 'Keys', value: '2' },
    ])
  );
});

it('skips a filled field when offering the next one', async () => {
  await renderFields({ reportFields: [{ id: 'deposit', label: 'Deposit', value: '' }, MILEAGE] });

  await fireEvent.press(screen.getByLabelText('Add Deposit'));

  expect(screen.getByText('Next: Fuel')).toBeOnTheScreen();
});

it('asks only for the value of an inherited custom field', async () => {
  await renderFields({ reportFields: [{ id: 'deposit', label: 'Deposit', value: '' }] });

  await fireEvent.press(screen.getByLabelText('Add Deposit'));

  expect(screen.getByLabelText('Value')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('opens an empty sheet for a second custom field', async () => {
  await renderFields();
  await fireEvent.press(screen.getByText('Other detail'));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Deposit');
  await fireEvent.press(screen.getByText('Done'));
  await waitFor(() => expect(screen.queryByText('Done')).toBeNull());

  await fireEvent.press(screen.getByText('Other detail'));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('stores a custom field', async () => {
  const { getFields } = await renderFields();
  await fireEvent.press(screen.getByText('Other detail'));

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Deposit');
  await fireEvent.changeText(screen.getByLabelText('Value'), '€500');
  await fireEvent.press(screen.getByText('Done'));

  await waitFor(() => expect(getFields()).toMatchObject([{ label: 'Deposit', value: '€500' }]));
});

it('edits a stored number without its thousands separator', async () => {
  await renderFields({ reportFields: [MILEAGE] });

  await fireEvent.press(screen.getByText('30,000 mi'));

  expect(screen.getByLabelText('Value in mi')).toHaveDisplayValue('30000');
});

it('removes a field', async () => {
  const { getFields } = await renderFields({ reportFields: [MILEAGE] });
  await fireEvent.press(screen.getByText('30,000 mi'));

  await fireEvent.press(screen.getByText('Remove'));

  expect(getFields()).toEqual([]);
});

it('names the limit instead of opening a 31st field', async () => {
  const reportFields = Array.from({ length: MAX_FIELDS_PER_REPORT }, (_, index) => ({
    ...MILEAGE,
    id: `field-${index}`,
  }));
  await renderFields({ reportFields });

  await fireEvent.press(screen.getByLabelText('Add Fuel'));

  expect(screen.getByText('This report already has 30 fields.')).toBeOnTheScreen();
});

it('shows the earlier value in a linked draft', async () => {
  await renderFields(LINKED_DRAFT);

  expect(screen.getByText('Mileage (was 30,000 mi)')).toBeOnTheScreen();
});

it('defaults to the unit of the earlier value', async () => {
  await renderFields(LINKED_DRAFT);

  await fireEvent.press(screen.getByLabelText('Add Mileage'));

  expect(screen.getByRole('radio', { name: 'mi' })).toBeChecked();
});
