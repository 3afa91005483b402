import Trash2 from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { MenuRow } from '../ui/MenuRow'
import { useSheet } from '../ui/use-sheet'
import { DeleteDataSheet } from './DeleteDataSheet'

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation()
  const { isOpen, openSheet, closeSheet } = useSheet()
  const scope = useStore(useAppData().account.state, (state) =>
    state.signedInAccount ? 'account' : 'phone'
  )
  return (
    <>
      <MenuRow
        isDestructive
        icon={Trash2}
        label={t(`account.deletion.${scope}.label`)}
        onPress={openSheet}
      />
      {isOpen && <DeleteDataSheet initialScope={scope} onClose={closeSheet} />}
    </>
  )
}
