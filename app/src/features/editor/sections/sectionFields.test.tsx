import { act, fireEvent, screen } from '@testing-library/react-native';
import { openEditor, pressControl } from '../../../../../test/support/editorActions';
import { SECTION_BY_FIELD } from './sectionFields';

/** For each section, the button that reveals its controls, and edits that make each field applicable. */
const SECTIONS = [
  {
    id: 'text',
    buttonName: 'Spacing, depth and position',
    patches: [
      { embossMode: 'engraved', secondaryLineScale: 0.5 },
      { embossMode: 'braille' },
      { embossMode: 'qr' },
    ],
  },
  { id: 'shape', buttonName: /^Shape/, patches: [{}] },
  {
    id: 'mounting',
    buttonName: /^Mounting/,
    patches: ['keyring', 'screws', 'stake', 'magnet'].map((mounting) => ({ mounting })),
  },
  { id: 'structure', buttonName: /^Support/, patches: [{}] },
  { id: 'colors', buttonName: /^Colours/, patches: [{}] },
];

const OPERATIONS = [
  {
    listControls: () => screen.queryAllByRole('adjustable'),
    operate: (control) =>
      fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  },
  { listControls: () => screen.queryAllByRole('switch'), operate: fireEvent.press },
  { listControls: () => screen.queryAllByRole('radio'), operate: fireEvent.press },
  {
    listControls: () => screen.queryAllByLabelText('Label text'),
    operate: (control) => fireEvent.changeText(control, 'Edited'),
  },
];

/** Operates each control on the screen, undoing each edit. Returns the fields that changed. */
function listEditableFields(document) {
  const { params } = document;
  return OPERATIONS.flatMap(({ listControls, operate }) =>
    listControls().flatMap((_, index) => {
      operate(listControls()[index]);
      const changedFields = Object.keys(params).filter((field) => document.params[field] !== params[field]);
      if (document.params !== params) act(() => document.history.undo());
      return changedFields;
    }),
  );
}

it.each(SECTIONS)('has a control for every field of the $id section', async ({ id, buttonName, patches }) => {
  const { document } = (await openEditor('Name plate')).stores.editor;
  await pressControl('button', buttonName);

  const editableFields = patches.flatMap((patch) => {
    act(() => document.update(patch));
    return listEditableFields(document);
  });

  const expectedFields = Object.keys(SECTION_BY_FIELD).filter((field) => SECTION_BY_FIELD[field] === id);
  expect(editableFields).toEqual(expect.arrayContaining(expectedFields));
});
