import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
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
