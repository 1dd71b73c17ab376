import { act, fireEvent, screen } from '@testing-library/react-native';

/** An ActionSheet runs its action on the native dismiss event, which Jest's Modal never sends. */
export async function chooseSheetAction(label: string): Promise<void> {
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  const { onDismiss } = modal.props;
  await fireEvent.press(screen.getByText(label));
  await act(onDismiss);
}
