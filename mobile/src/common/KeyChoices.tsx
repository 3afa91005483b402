import { isSameKey, type KeyChoice, type SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { describeKeyBriefly } from '../i18n/key-text'
import { Chip } from '../ui/Chip'

interface KeyChoicesProps {
  choices: readonly KeyChoice[]
  selectedKey: SongKey | null
  onSelect(key: SongKey): void
}

/** One chip for each of a song's known keys, under its first name. */
export function KeyChoices({ choices, selectedKey, onSelect }: KeyChoicesProps): ReactElement[] {
  const { t } = useTranslation()
  const distinctChoices = choices.filter(
    ({ key }, index) => index === choices.findIndex((choice) => isSameKey(choice.key, key))
  )
  return distinctChoices.map(({ name, key }) => (
    <Chip
      key={name}
      label={t(`key.choice.${name}`, { key: describeKeyBriefly(t, key) })}
      isSelected={isSameKey(key, selectedKey)}
      onPress={() => onSelect(key)}
    />
  ))
}
