import { act, fireEvent, screen } from '@testing-library/react-native';
import { spy } from 'mobx';
import { AccessibilityInfo } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createTestServices } from '../../../../test/support/createTestServices';
import { enterText, openEditor, pressControl } from '../../../../test/support/editorActions';
import { renderApp } from '../../../../test/support/renderApp';

const LONG_TEXT = 'Basil, sown on the third of April, water every second morning';

describe('editing', () => {
  it('re-renders only the text field on a keystroke', async () => {
    await openEditor('Name plate');
    await enterText('Label text', 'Desk');
    const renderedComponents = [];
    const stopSpying = spy(({ type, name }) => {
      if (type === 'reaction' && name.startsWith('observer'))
        renderedComponents.push(name.replace('observer', ''));
    });

    fireEvent.changeText(screen.getByLabelText('Label text'), 'Desk 9');
    stopSpying();

    // The draft's card is in the Gallery, behind the Editor.
    expect(new Set(renderedComponents)).toEqual(new Set(['LabelTextField', 'DraftStrip', 'DraftCard']));
  });

  it('undoes and redoes an edit in the field and the preview', async () => {
    const { surface } = await openEditor('Name plate');
    await enterText('Label text', 'Reception');

    await pressControl('button', 'Undo');
    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('Desk 4');
    await pressControl('button', 'Redo');
    expect(surface.getModel().params.text).toBe('Reception');
  });

  it('inserts an icon at the caret', async () => {
    await openEditor('Name plate');
    const selection = { start: 4, end: 4 };
    fireEvent(screen.getByLabelText('Label text'), 'selectionChange', { nativeEvent: { selection } });

    await pressControl('button', 'Add an icon');
    await enterText('Search icons', 'sunflower');
    await pressControl('button', 'Sunflower');

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('Desk🌻 4');
  });

  it('sizes a brick in whole studs', async () => {
    const { surface } = await openEditor('Brick label');
    await pressControl('button', /^Shape/);
    await enterText('Width in studs', '8');
    expect(surface.getModel().params.widthMm).toBe(63.8);
  });

  it('offers no choice of a locked emboss mode, and says so', async () => {
    await openEditor('Braille tag');
    expect(screen.queryByRole('radio', { name: 'Engraved' })).toBeNull();
    expect(screen.getByText('This design is always in Braille.')).toBeVisible();
  });

  it('disables the other shapes if the shape is locked, and says so', async () => {
    await openEditor('Brick label');
    await pressControl('button', /^Shape/);
    expect(screen.getByRole('radio', { name: 'Oval' })).toBeDisabled();
    expect(screen.getByText('The shape is fixed in this design.')).toBeVisible();
  });

  it('disables an incompatible mounting, with the reason', async () => {
    await openEditor('Name plate');
    await pressControl('button', /^Mounting/);
    expect(screen.getByRole('radio', { name: 'Studs' })).toBeDisabled();
    expect(screen.getByText('Studs need the Brick shape')).toBeVisible();
  });

  it('opens a Wi-Fi code with its form filled', async () => {
    await openEditor('Wi-Fi stand');
    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Guest');
    expect(screen.getByLabelText('Network password')).toHaveDisplayValue('welcome123');
  });

  it('keeps the colour, and explains, if a hex code is invalid', async () => {
    const { surface } = await openEditor('Name plate');
    const { colors } = surface.getModel().params;
    await pressControl('button', /^Colours/);
    await pressControl('button', 'Custom colour');

    await enterText('Hex code', '#12XY');

    expect(screen.getByText(/^Use six digits/)).toBeVisible();
    expect(surface.getModel().params.colors).toEqual(colors);
  });
});

describe('with the keyboard up', () => {
  it('keeps the model and every action on the screen', async () => {
    await openEditor('Name plate');
    const listeners = KeyboardEvents.addListener.mock.calls.filter(([name]) => name === 'keyboardWillShow');

    act(() => listeners.forEach(([, listener]) => listener({ height: 336 })));

    expect(screen.getByRole('img', { name: /Desk 4/ })).toBeVisible();
    for (const name of ['Save', 'Export', 'Done']) expect(screen.getByRole('button', { name })).toBeVisible();
  });
});

describe('errors and warnings', () => {
  it('announces an error', async () => {
    await openEditor('Plant label');
    await enterText('Label text', LONG_TEXT);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Text too long for this size',
    );
  });

  it('resolves an error with one tap', async () => {
    const { surface } = await openEditor('Name plate');
    await enterText('Label text', 'Hauptbahnhofsvorsteherin');

    await pressControl('button', /^Resize to/);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(surface.getModel().params.text).toBe('Hauptbahnhofsvorsteherin');
  });

  it('shows an error whose section is closed, and marks the section', async () => {
    await openEditor('Name plate');
    await pressControl('button', /^Shape/);

    await enterText('Width in mm', '30');

    expect(screen.getByText('Text too long for this size')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Text, .*has an error$/ })).toBeVisible();
  });

  it('shows an error whose control is collapsed', async () => {
    await openEditor('Name plate');
    await pressControl('button', 'Spacing, depth and position');
    await enterText('Relief in mm', '9');

    await pressControl('button', 'Spacing, depth and position');

    expect(screen.getByRole('alert')).toHaveTextContent(/0\.4.*5/);
  });

  it('lists a warning with a fix that makes the design ready', async () => {
    const { stores } = await openEditor('Name plate');
    await pressControl('button', /^Colours/);
    await pressControl('radio', 'Navy');
    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();

    await pressControl('button', '1 thing to check');
    await pressControl('button', stores.editor.document.printCheck.warnings[0].fix.label);

    expect(await screen.findByRole('heading', { name: 'Ready to print' })).toBeVisible();
  });

  it('offers a retry if a font cannot be read', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const { fontFiles } = createTestServices();
    const readFontFile = jest.fn().mockRejectedValue(new Error('The file is unreadable'));
    const { surface } = await renderApp({ services: { fontFiles: { readFontFile } } });
    await pressControl('button', 'Name plate');
    readFontFile.mockImplementation(fontFiles.readFontFile);

    await pressControl('button', 'Try again');

    expect(surface.getModel().params.text).toBe('Desk 4');
  });
});

describe('drafts', () => {
  it('restores the draft when the Editor is opened after a restart', async () => {
    const { services } = await openEditor('Keychain');
    await enterText('Label text', 'Grandad');
    screen.unmount();

    await renderApp({ services, initialUrl: '/editor' });

    expect(await screen.findByLabelText('Label text')).toHaveDisplayValue('Grandad');
  });

  it('continues a draft from the Gallery after another template was opened', async () => {
    await openEditor('Keychain');
    await enterText('Label text', 'Grandad');
    await pressControl('button', 'Back');
    await pressControl('button', 'Name plate');
    await pressControl('button', 'Back');

    await pressControl('button', /^Continue your draft: Grandad,/);

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('Grandad');
  });

  it('can undo the discarding of a draft', async () => {
    await openEditor('Keychain');
    await enterText('Label text', 'Grandad');
    await pressControl('button', 'Back');
    await pressControl('button', 'Discard draft: Grandad');
    expect(screen.queryByRole('button', { name: /^Continue your draft: Grandad,/ })).toBeNull();

    await pressControl('button', 'Undo');

    expect(screen.getByRole('button', { name: /^Continue your draft: Grandad,/ })).toBeVisible();
  });

  it('goes to the Gallery if there is nothing to open', async () => {
    await renderApp({ initialUrl: '/editor' });
    expect(await screen.findByRole('heading', { name: 'Gallery' })).toBeVisible();
  });
});
