import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { renderComponent } from '../../../test/support/renderComponent';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function NameForm() {
  const [name, setName] = useState('');
  return <TextField label="Name" value={name} onChangeText={setName} />;
}

function ScreenWithSheet({ isDismissible = true }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Rename" isDismissible={isDismissible}>
        <NameForm />
      </Sheet>
    </>
  );
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const queryTitle = () => screen.queryByRole('heading', { name: 'Rename' });

function emitKeyboardEvent(name: string, event: { height: number }) {
  const [, listener] = jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.findLast((call) => call[0] === name);
  act(() => listener(event));
}

function openSheet(isDismissible = true) {
  renderComponent(<ScreenWithSheet isDismissible={isDismissible} />);
  pressButton('Open');
}

test('an open sheet hides the screen under it from screen readers', () => {
  openSheet();
  expect(queryTitle()).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('closing a sheet gives the screen back at once', () => {
  openSheet();
  pressButton('Close');
  expect(queryTitle()).toBeNull();
  expect(screen.getByRole('button', { name: 'Open' })).toBeVisible();
});

test('a sheet that is opened again starts afresh', () => {
  openSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Desk sign');
  pressButton('Close');
  pressButton('Open');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test("VoiceOver's escape gesture closes a sheet", () => {
  openSheet();
  fireEvent(queryTitle(), 'accessibilityEscape');
  expect(queryTitle()).toBeNull();
});

test('a sheet that is not dismissible ignores the escape gesture', () => {
  openSheet(false);
  fireEvent(queryTitle(), 'accessibilityEscape');
  expect(queryTitle()).toBeVisible();
});

test('a sheet that the keyboard shortens scrolls to its focused field', () => {
  openSheet();
  const target = { measureLayout: (_parent, onSuccess) => onSuccess(0, 300, 350, 48) };
  // `fireEvent` stops at the first handler, so the event starts beside the input, which has its own.
  fireEvent(screen.getByText('Name', { includeHiddenElements: true }), 'focus', { target });

  emitKeyboardEvent('keyboardWillShow', { height: 336 });
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 268, animated: false });
});
