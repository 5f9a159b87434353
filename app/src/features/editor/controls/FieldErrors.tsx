import type { DesignField } from '@label-designer/generator/design/params';
import { observer } from 'mobx-react-lite';
import { Notice } from '../../../ui/Notice';
import { useDocumentValue, useEditor, useFieldErrors } from '../EditorContext';
import { createFixAction } from './createFixAction';

export const FieldErrors = observer(function FieldErrors({ field }: { field: DesignField }) {
  const { document } = useEditor();
  const errors = useFieldErrors(field);
  const showsStaleModel = useDocumentValue(({ preview }) => errors.length > 0 && preview.model !== null);
  return errors.map((error, index) => (
    <Notice
      key={index}
      kind="error"
      title={error.message}
      message={showsStaleModel ? 'The preview shows your last working design.' : undefined}
      action={createFixAction(document, error)}
    />
  ));
});
