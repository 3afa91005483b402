import { MAX_LENGTH, countCodePoints, isSameName, listMachines, sanitizeText } from '@keyhako/core'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/hooks'
import { CheckRow } from '../ui/CheckRow'
import { Chip } from '../ui/Chip'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { TextField } from '../ui/TextField'

interface MachineSheetProps {
  machine: string | null
  onSelect(machine: string | null): void
  onClose(): void
}

export function MachineSheet({ machine, onSelect, onClose }: MachineSheetProps): ReactElement {
  const { t } = useTranslation()
  const performances = useLibrary((library) => library.listPerformances())
  const machines = useMemo(
    () => listMachines([...performances, { machine }]),
    [performances, machine]
  )
  const [typedName, setTypedName] = useState('')
  const isTooLong = countCodePoints(typedName) > MAX_LENGTH.machine

  function selectTypedMachine(): void {
    if (typedName === '' || isTooLong) return
    onSelect(machines.find((name) => isSameName(name, typedName)) ?? typedName)
  }

  return (
    <Sheet title={t('log.form.machine')} onClose={onClose}>
      <RowGroup>
        {[...machines, null].map((name) => (
          <CheckRow
            key={name ?? ''}
            role="radio"
            label={name ?? t('log.form.noMachine')}
            isChecked={name === machine}
            onPress={() => onSelect(name)}
          />
        ))}
      </RowGroup>
      <TextField
        label={t('log.form.otherMachine')}
        lengthLimit={MAX_LENGTH.machine}
        error={isTooLong ? t('common.tooLong', { limit: MAX_LENGTH.machine }) : undefined}
        enterKeyHint="done"
        onChangeText={(text) => setTypedName(sanitizeText(text))}
        onSubmitEditing={selectTypedMachine}
        accessory={
          <Chip
            color="accent"
            label={t('common.add')}
            disabled={typedName === ''}
            onPress={selectTypedMachine}
          />
        }
      />
    </Sheet>
  )
}
