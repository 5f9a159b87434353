import type { DesignField, DesignParams } from './params';

/** A one-tap fix: merging `patch` into the design's parameters resolves the issue. */
export interface DesignFix {
  label: string;
  patch: Partial<DesignParams>;
}

/** An error or a warning about a design. `message` is shown to the user beside `field`. */
export interface DesignIssue {
  field: DesignField;
  message: string;
  fix?: DesignFix;
}
