import { createEmptyQrContent } from '@label-designer/generator/qr/qrPayload';
import { expect, it } from 'vitest';
import { createTestEditor } from '../../../../test/support/createTestEditor';
import { QrFormStore } from './QrFormStore';

const WIFI = { ...createEmptyQrContent('wifi'), ssid: 'Café; 2', password: 'a:b' };

function createForm() {
  const { editor } = createTestEditor();
  editor.openTemplate('qr-stand');
  return { document: editor.document, form: new QrFormStore(editor.document) };
}

it('reopens with its fields filled', () => {
  const { document, form } = createForm();
  form.setContent(WIFI);
  expect(new QrFormStore(document).content).toEqual(WIFI);
});

it('keeps a link as typed, although the payload gains a scheme', () => {
  const { document, form } = createForm();
  form.setContent({ kind: 'link', url: 'example.com' });
  expect(form.content.url).toBe('example.com');
  expect(document.params.qrPayload).toBe('https://example.com');
});

it('keeps a half-filled form that has no payload yet', () => {
  const { form } = createForm();
  form.setContent({ ...WIFI, ssid: '' });
  expect(form.content.password).toBe('a:b');
});

it('keeps a form while another is shown', () => {
  const { form } = createForm();
  form.setContent(WIFI);
  form.selectKind('contact');
  form.selectKind('wifi');
  expect(form.content).toEqual(WIFI);
});

it('follows undo', () => {
  const { document, form } = createForm();
  const initialContent = form.content;
  form.selectKind('contact');
  document.history.undo();
  expect(form.content).toEqual(initialContent);
});
