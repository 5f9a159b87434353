import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { playHaptic } from '../../ui/haptics';
import { describeRequestError, type FormErrors } from './formErrors';

interface Submission<Result> {
  /** The request is sent only if this is empty. */
  validationErrors?: FormErrors;
  request: () => Promise<Result>;
  /** Not called if the user has left the screen meanwhile. */
  onSuccess?: (result: Result) => void;
}

/** The busy state and the errors of one screen's form. It runs one request at a time. */
export function useSubmission() {
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  const [errors, setErrors] = useState<FormErrors>({});

  function showErrors(newErrors: FormErrors) {
    setErrors(newErrors);
    playHaptic('error');
  }

  /** A failed request's error goes too, since the next request will differ. */
  function clearError(field: 'email' | 'password' | 'code') {
    setErrors((currentErrors) => ({ ...currentErrors, [field]: undefined, request: undefined }));
  }

  function submit<Result>({ validationErrors = {}, request, onSuccess }: Submission<Result>): void {
    if (isBusy) return;
    if (Object.keys(validationErrors).length > 0) return showErrors(validationErrors);
    setErrors({});
    setIsBusy(true);
    request()
      .then((result) => {
        if (navigation.isFocused()) onSuccess?.(result);
      })
      .catch((error: unknown) => showErrors(describeRequestError(error)))
      .finally(() => setIsBusy(false));
  }

  return { isBusy, errors, clearError, submit };
}
