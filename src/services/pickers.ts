/** A picker is visible while it is mounted. */
export type PickerProps<Value> = {
  title: string;
  value: Value;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
};
