import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { RowGroup } from '@/components/RowGroup';

interface Props<Value> {
  title: string;
  subtitle?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Also called just before `onChange`. */
  onClose: () => void;
}

export function ChoiceSheet<Value extends string>({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <RowGroup>
        {options.map((option) => (
          <CheckRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            role="radio"
            checked={option.value === value}
            onToggle={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
