import { Notice } from '../../../ui/Notice';
import type { PreviewStore } from '../PreviewStore';

export function BuildFailureNotice({ preview }: { preview: PreviewStore }) {
  return (
    <Notice
      kind="error"
      title="The model couldn’t be built"
      message="Your settings are kept."
      action={{ label: 'Try again', onPress: () => preview.retry() }}
    />
  );
}
