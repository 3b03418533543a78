import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTranslations } from '@wayload/core';
import { I18nextProvider } from 'react-i18next';
import { FreightMap } from './FreightMap';

jest.mock('expo/dom/internal', () => {
  const { View } = require('react-native');
  return { WebView: ({ dom, ...props }) => <View testID={dom.testID} {...props} /> };
});

function renderMap(props = {}) {
  render(
    <I18nextProvider i18n={createTranslations('de')}>
      <FreightMap label="Position" style={{ height: 240 }} {...props} />
    </I18nextProvider>,
  );
}

test('the web view gets the content, and its texts in the language of the reader', () => {
  const trucks = [{ id: 'SH-27-00142', lat: 50.83, lng: 7.15, tone: 'late' }];
  renderMap({ trucks });

  expect(screen.getByTestId('map-web-view').props).toMatchObject({
    content: { trucks },
    language: 'de',
    texts: { label: 'Position', recentre: 'Karte zentrieren' },
  });
});

test('a map that cannot be drawn says so, and can be tried again', async () => {
  renderMap();

  fireEvent(screen.getByTestId('map-web-view'), 'failure');
  expect(await screen.findByText('Die Karte kann gerade nicht angezeigt werden')).toBeVisible();
  expect(screen.queryByTestId('map-web-view')).toBeNull();

  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByTestId('map-web-view')).toBeOnTheScreen();
});
