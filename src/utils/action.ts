/** What a notice or an empty screen offers to do next. */
export interface Action {
  label: string;
  onPress: () => void;
}
