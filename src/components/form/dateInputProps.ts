export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `2027-01-31`, `08:00`, or empty. */
  value: string;
  onChange(value: string): void;
  isInvalid?: boolean;
  isOptional?: boolean;
}
