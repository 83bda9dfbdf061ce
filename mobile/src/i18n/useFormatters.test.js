import { screen } from '@testing-library/react-native';
import { AppText } from '../components/ui';
import { renderScreen } from '../testing/renderScreen';
import { useFormatters } from './useFormatters';

test('joins each number of a duration to its unit with a no-break space', async () => {
  function DurationScreen() {
    return <AppText>{useFormatters().formatDuration(150)}</AppText>;
  }

  await renderScreen(DurationScreen);

  expect(screen.getByText('2\u00a0h 30\u00a0min', { normalizer: text => text })).toBeOnTheScreen();
});
