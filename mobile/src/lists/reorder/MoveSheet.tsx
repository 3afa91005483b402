import type { SongRef } from '@keyhako/core'
import type { LucideIcon } from 'lucide-react-native'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { useSongName } from '../../common/use-song-name'
import { Button } from '../../ui/Button'
import { Columns } from '../../ui/Columns'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'

interface MoveSheetProps {
  songRef: SongRef
  index: number
  rowCount: number
  onMove(targetIndex: number): void
  onClose(): void
}

/** Reorders without a drag. It stays open, so that a row can be moved several steps. */
export function MoveSheet({
  songRef,
  index,
  rowCount,
  onMove,
  onClose
}: MoveSheetProps): ReactElement {
  const { t } = useTranslation()
  const { title } = useSongName(songRef)
  const lastIndex = rowCount - 1
  const positionText = t('lists.move.position', { position: index + 1, total: rowCount })
  useEffect(() => AccessibilityInfo.announceForAccessibility(positionText), [positionText])

  const renderButton = (label: string, icon: LucideIcon, targetIndex: number): ReactElement => (
    <Button
      variant="secondary"
      icon={icon}
      label={label}
      disabled={targetIndex === index}
      onPress={() => onMove(targetIndex)}
    />
  )

  return (
    <Sheet title={title} onClose={onClose}>
      <Text role="status" color="textSecondary">
        {positionText}
      </Text>
      <Columns>
        {renderButton(t('lists.move.up'), ArrowUp, Math.max(index - 1, 0))}
        {renderButton(t('lists.move.down'), ArrowDown, Math.min(index + 1, lastIndex))}
      </Columns>
      <Columns>
        {renderButton(t('lists.move.top'), ArrowUpToLine, 0)}
        {renderButton(t('lists.move.bottom'), ArrowDownToLine, lastIndex)}
      </Columns>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  )
}
