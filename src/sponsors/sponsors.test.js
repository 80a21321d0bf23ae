import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildSponsor } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { renderApp } from '../../tests/support/screens/renderApp';

const LOGO_URL = 'https://logos.example/coulee.png';

function renderSponsor(fields) {
  return renderApp('/sponsors/sponsor', {
    documents: buildSponsor({ name: 'Coulee Seed', ...fields }),
  });
}

describe('the sponsor grid', () => {
  test('orders a tier by `sort`', async () => {
    const documents = {
      ...buildSponsor({ id: 'a', name: 'Acme', sort: 2 }),
      ...buildSponsor({ id: 'z', name: 'Zenith', sort: 1 }),
    };
    await renderApp('/sponsors', { documents });

    const cards = screen.getAllByRole('button', { name: /Gold sponsor$/ });

    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      'Zenith, Gold sponsor',
      'Acme, Gold sponsor',
    ]);
  });

  test('says when there are no sponsors', async () => {
    await renderApp('/sponsors');

    expect(screen.getByText('No sponsors yet')).toBeOnTheScreen();
  });
});

describe('a sponsor', () => {
  test('has a monogram until its logo loads', async () => {
    await renderSponsor({ logoUrl: LOGO_URL });

    expect(screen.getByText('CS')).toBeOnTheScreen();
  });

  test('loses the monogram once its logo loads', async () => {
    await renderSponsor({ logoUrl: LOGO_URL });

    fireEvent(screen.getByLabelText('Coulee Seed logo'), 'load', { nativeEvent: {} });

    expect(screen.queryByText('CS')).toBeNull();
  });

  test('has no link without a website', async () => {
    await renderSponsor({ website: '' });

    expect(screen.queryByText('Visit website')).toBeNull();
  });

  test('reports a website that fails to open', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
    await renderSponsor({ website: 'https://coulee.example' });

    await pressControl('Visit website', 'link');

    expect(screen.getByText('Couldn’t open the website on this phone.')).toBeOnTheScreen();
  });

  test('an unknown id is not found', async () => {
    await renderApp('/sponsors/unknown');

    expect(screen.getByText('Sponsor not found')).toBeOnTheScreen();
  });
});
