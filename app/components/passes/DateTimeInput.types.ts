export interface DateTimeInputProps {
  label: string;
  /** Epoch milliseconds. NaN while a browser's field is half filled in. */
  value: number;
  onChange: (value: number) => void;
  testID: string;
}
