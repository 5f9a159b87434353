import { isFieldApplicable } from '@label-designer/generator/design/applicability';
import type { DesignField } from '@label-designer/generator/design/params';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useDocumentValue } from '../EditorContext';
import { FieldErrors } from './FieldErrors';

interface FieldProps {
  field: DesignField;
  children: ReactNode;
}

/** Shows a field's control if it has an effect on the design, and its errors in any case. */
export const Field = observer(function Field({ field, children }: FieldProps) {
  const isApplicable = useDocumentValue(({ params }) => isFieldApplicable(params, field));
  return (
    <>
      {isApplicable && children}
      <FieldErrors field={field} />
    </>
  );
});
