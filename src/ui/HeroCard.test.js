import { render, screen } from '@testing-library/react-native';

import { HeroCard } from './HeroCard';

test('the spoken label is on a View, which converts aria-label on iOS', () => {
  render(<HeroCard accessible aria-label="Now pulling" />);

  expect(screen.getByLabelText('Now pulling').type).toBe('View');
});
