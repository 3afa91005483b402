import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../ui/Chip'

interface FilterChipProps {
  name: string
  /** Null while the filter is off. */
  value: string | null
  onPress(): void
}

/** Opens a filter's sheet, and shows the chosen value in place of the filter's name. */
export function FilterChip({ name, value, onPress }: FilterChipProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Chip
      icon={ChevronDown}
      label={value ?? name}
      accessibilityLabel={value === null ? name : t('discover.fits.filterLabel', { name, value })}
      color={value === null ? 'text' : 'accent'}
      onPress={onPress}
    />
  )
}
