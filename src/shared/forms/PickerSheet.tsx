import { Sheet, type SheetProps } from '@/src/shared/feedback/Sheet';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import type { ListRowProps } from '@/src/shared/ui/ListRow';

import { ChoiceRow } from './ChoiceRow';

export interface PickerOption<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  value: Value;
}

interface PickerSheetProps<Value> extends Omit<SheetProps, 'children' | 'scroll'> {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A short single-choice list that closes on selection. */
export function PickerSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ChoiceRow
            key={String(optionValue)}
            {...rowProps}
            role="radio"
            checked={optionValue === value}
            onPress={() => {
              onSelect(optionValue);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
