export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
