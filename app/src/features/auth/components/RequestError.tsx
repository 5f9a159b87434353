import { Notice } from '../../../ui/Notice';
import type { FormErrors } from '../formErrors';

export function RequestError({ errors }: { errors: FormErrors }) {
  return errors.request ? <Notice kind="error" {...errors.request} /> : null;
}
