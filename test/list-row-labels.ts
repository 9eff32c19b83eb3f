import { screen, within } from '@testing-library/react-native';

/** Returns the accessible name of each element with this role in the list. */
export function listRowLabels(listLabel: string, role = 'listitem') {
  const rows = within(screen.getByLabelText(listLabel)).getAllByRole(role);
  // Pressable renames aria-label.
  return rows.map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel);
}
