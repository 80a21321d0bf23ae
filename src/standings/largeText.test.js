import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { FIXED_NOW } from '../../tests/support/documents';
import { renderApp } from '../../tests/support/screens/renderApp';
import { buildScoredSeason, kuehl, voss } from '../../tests/support/seasonDocuments';

test('at 200% text a row has its points under the name', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, fontScale: 2 });
  const documents = buildScoredSeason({ events: [{ entries: [voss(310), kuehl(300)] }] });

  await renderApp('/standings', { documents, now: FIXED_NOW });

  expect(screen.getByText('19 points')).toBeOnTheScreen();
});
