import { act, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { renderComponent } from '../../../../test/support/renderComponent';
import { TextSample } from './TextSample';

function createSample(text) {
  return <TextSample text={text} fontId="lobster" height={30} color="#000000" />;
}

function finishLoading() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

function countContours() {
  return screen.UNSAFE_getByType(Path).props.d.split('M').length - 1;
}

test('draws the outlines of the text', async () => {
  renderComponent(createSample('❤️❤️'));

  await finishLoading();

  expect(countContours()).toBe(2);
});

test('follows a change of the text', async () => {
  renderComponent(createSample('❤️'));
  await finishLoading();

  screen.rerender(createSample('❤️❤️❤️'));
  await finishLoading();

  expect(countContours()).toBe(3);
});

test('shows the plain text if the font cannot be read', async () => {
  const fontFiles = { readFontFile: () => Promise.reject(new Error('Read failed')) };
  renderComponent(createSample('Anna'), { fontFiles });

  await finishLoading();

  expect(screen.getByText('Anna', { includeHiddenElements: true })).toBeTruthy();
});
