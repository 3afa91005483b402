import { HISTORY_ORDERS, SIGNATURE_ORDERS, type MoodTag } from '@keyhako/core'
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../ui/Chip'
import { ChipScroller } from '../ui/ChipScroller'
import { OptionSheet } from '../ui/OptionSheet'
import { SearchField } from '../ui/SearchField'
import { Segments } from '../ui/Segments'
import { useSheet } from '../ui/use-sheet'
import type { ChangeView, HistoryView } from './use-history-view'

interface HistoryControlsProps {
  view: HistoryView
  tags: readonly MoodTag[]
  onChange: ChangeView
}

const SEGMENTS = ['all', 'signature'] as const

export function HistoryControls({ view, tags, onChange }: HistoryControlsProps): ReactElement {
  const { t } = useTranslation()
  const orderSheet = useSheet()
  const orders = view.segment === 'all' ? HISTORY_ORDERS : SIGNATURE_ORDERS
  const order = orders.find((offeredOrder) => offeredOrder === view.order) ?? 'date'
  const orderName = t(`history.orders.${order}`)

  return (
    <>
      {view.query !== null && (
        <SearchField
          autoFocus
          placeholder={t('history.searchPlaceholder')}
          onChangeQuery={(query) => onChange({ query })}
        />
      )}
      <Segments
        options={SEGMENTS.map((value) => ({ value, label: t(`history.segments.${value}`) }))}
        value={view.segment}
        onChange={(segment) => onChange({ segment })}
      />
      <ChipScroller>
        <Chip
          icon={ArrowDownWideNarrow}
          color="accent"
          label={orderName}
          accessibilityLabel={t('history.sortLabel', { order: orderName })}
          onPress={orderSheet.openSheet}
        />
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === view.tagId}
            onPress={() => onChange({ tagId: id === view.tagId ? null : id })}
          />
        ))}
      </ChipScroller>
      {orderSheet.isOpen && (
        <OptionSheet
          title={t('history.sortTitle')}
          options={orders.map((value) => ({ value, label: t(`history.orders.${value}`) }))}
          value={order}
          onChange={(value) => onChange({ order: value })}
          onClose={orderSheet.closeSheet}
        />
      )}
    </>
  )
}
