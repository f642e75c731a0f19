import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

it('recovers from a render error through the recovery screen', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Content</Text>;
  }
  renderWithProviders(<FailingScreen />);

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reload Tillsight' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
