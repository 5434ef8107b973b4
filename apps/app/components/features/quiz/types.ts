/** Where a passed quiz leads. */
export interface Onward {
  label: string;
  onPress: () => void;
}
