import type { ReactElement } from 'react'
import { CheckRow } from './CheckRow'
import type { Option } from './option'
import { RowGroup } from './RowGroup'
import { Sheet } from './Sheet'

interface OptionSheetProps<Value> {
  title: string
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
  onClose(): void
}

/** Picks one of a few options, and closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <CheckRow
            key={option.label}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onClose()
              onChange(option.value)
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
