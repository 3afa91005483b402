import Speaker from 'lucide-react-native/icons/speaker'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSave } from '../common/use-save'
import { useAppData } from '../data/hooks'
import { Chip } from '../ui/Chip'
import { useSheet } from '../ui/use-sheet'
import { MachineSheet } from './MachineSheet'

interface MachineChipProps {
  machine: string | null
  onChange(machine: string | null): void
}

/** Names the scoring machine. The choice is remembered for the next song. */
export function MachineChip({ machine, onChange }: MachineChipProps): ReactElement {
  const { t } = useTranslation()
  const { preferences } = useAppData()
  const { runWrite } = useSave()
  const sheet = useSheet()

  function selectMachine(selectedMachine: string | null): void {
    sheet.closeSheet()
    onChange(selectedMachine)
    void runWrite(() => preferences.updateValue({ lastMachine: selectedMachine }))
  }

  return (
    <View style={styles.container}>
      <Chip
        icon={Speaker}
        label={machine ?? t('log.form.machine')}
        color={machine ? 'accent' : 'text'}
        accessibilityLabel={t('log.form.machineLabel', {
          machine: machine ?? t('log.form.noMachine')
        })}
        onPress={sheet.openSheet}
      />
      {sheet.isOpen && (
        <MachineSheet machine={machine} onSelect={selectMachine} onClose={sheet.closeSheet} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { maxWidth: '45%' }
})
