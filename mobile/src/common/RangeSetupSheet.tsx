import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '../ui/Sheet'
import { RangeSetupButtons } from './RangeSetupButtons'

export function RangeSetupSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={t('range.setup.title')} onClose={onClose}>
      <RangeSetupButtons onNavigate={onClose} />
    </Sheet>
  )
}
