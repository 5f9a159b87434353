import {
  QR_KINDS,
  type QrContent,
  type QrKind,
  WIFI_SECURITY_TYPES,
} from '@label-designer/generator/qr/qrPayload';
import { observer } from 'mobx-react-lite';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { TextField } from '../../../../ui/TextField';
import { useEditor, useFieldErrors } from '../../EditorContext';

const KIND_LABELS: Record<QrKind, string> = {
  link: 'Link',
  wifi: 'Wi-Fi',
  contact: 'Contact',
  text: 'Plain text',
};
const KIND_OPTIONS = QR_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }));

const SECURITY_LABELS = { WPA: 'WPA', WEP: 'WEP', nopass: 'No password' };
const SECURITY_OPTIONS = WIFI_SECURITY_TYPES.map((type) => ({ value: type, label: SECURITY_LABELS[type] }));

/** For values that the keyboard must not alter. */
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

const CONTACT_FIELDS = [
  {
    key: 'firstName',
    label: 'First name',
    inputProps: { autoCapitalize: 'words', autoComplete: 'given-name' },
  },
  {
    key: 'lastName',
    label: 'Last name',
    inputProps: { autoCapitalize: 'words', autoComplete: 'family-name' },
  },
  { key: 'phone', label: 'Phone', inputProps: { inputMode: 'tel', autoComplete: 'tel' } },
  { key: 'email', label: 'Email address', inputProps: { ...VERBATIM_INPUT, inputMode: 'email' } },
  { key: 'organization', label: 'Company', inputProps: { autoCapitalize: 'words' } },
  { key: 'website', label: 'Website', inputProps: { ...VERBATIM_INPUT, inputMode: 'url' } },
] as const;

export const QrForm = observer(function QrForm() {
  const { qrForm } = useEditor();
  const hasError = useFieldErrors('qrPayload').length > 0;
  return (
    <>
      <SegmentedControl
        label="What the code holds"
        options={KIND_OPTIONS}
        value={qrForm.content.kind}
        onChange={(kind) => qrForm.selectKind(kind)}
      />
      <QrFields
        content={qrForm.content}
        hasError={hasError}
        onChange={(content) => qrForm.setContent(content)}
      />
    </>
  );
});

interface QrFieldsProps {
  content: QrContent;
  hasError: boolean;
  onChange: (content: QrContent) => void;
}

function QrFields({ content, hasError, onChange }: QrFieldsProps) {
  switch (content.kind) {
    case 'link':
      return (
        <TextField
          {...VERBATIM_INPUT}
          label="Web address"
          placeholder="example.com/menu"
          inputMode="url"
          value={content.url}
          hasError={hasError}
          onChangeText={(url) => onChange({ ...content, url })}
        />
      );
    case 'wifi':
      return (
        <>
          <TextField
            {...VERBATIM_INPUT}
            label="Network name"
            value={content.ssid}
            hasError={hasError}
            onChangeText={(ssid) => onChange({ ...content, ssid })}
          />
          {content.security !== 'nopass' && (
            <TextField
              {...VERBATIM_INPUT}
              label="Network password"
              autoComplete="off"
              hint="Anyone who scans the code can read it."
              value={content.password}
              onChangeText={(password) => onChange({ ...content, password })}
            />
          )}
          <SegmentedControl
            label="Security"
            options={SECURITY_OPTIONS}
            value={content.security}
            onChange={(security) => onChange({ ...content, security })}
          />
          <SwitchRow
            label="Hidden network"
            tone="blue"
            value={content.isHidden}
            onChange={(isHidden) => onChange({ ...content, isHidden })}
          />
        </>
      );
    case 'contact':
      return CONTACT_FIELDS.map(({ key, label, inputProps }, index) => (
        <TextField
          {...inputProps}
          key={key}
          label={label}
          value={content[key]}
          hasError={hasError && index === 0}
          onChangeText={(value) => onChange({ ...content, [key]: value })}
        />
      ));
    case 'text':
      return (
        <TextField
          label="Text in the code"
          multiline
          value={content.text}
          hasError={hasError}
          onChangeText={(text) => onChange({ ...content, text })}
        />
      );
  }
}
