import { screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform, type TextInput } from 'react-native';

import { TextField } from './TextField';
import { renderWithProviders } from '../../../test-support';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it('uses the native autoFocus on iOS', async () => {
  await renderWithProviders(<TextField autoFocus label="Name" />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

it('defers autoFocus on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const inputRef = createRef<TextInput>();

  await renderWithProviders(<TextField autoFocus ref={inputRef} label="Name" />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  await waitFor(() => expect(inputRef.current?.focus).toHaveBeenCalled());
});

it('announces its error to a screen reader', async () => {
  await renderWithProviders(<TextField label="Name" errorMessage="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
