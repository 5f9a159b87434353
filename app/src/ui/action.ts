/** A button that a notice, a toast or an empty state offers. */
export interface Action {
  label: string;
  onPress: () => void;
}
