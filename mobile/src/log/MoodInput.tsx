import {
  MAX_LENGTH,
  deduplicateNames,
  findTagNameProblem,
  isSameName,
  sanitizeText
} from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary, usePlanLimits } from '../data/hooks'
import { Chip } from '../ui/Chip'
import { ChipGroup } from '../ui/ChipGroup'
import { Section } from '../ui/Section'
import { TextField } from '../ui/TextField'
import type { LogFormValues } from './log-form-values'

type MoodSelection = Pick<LogFormValues, 'tagNames' | 'newTagText'>

interface MoodInputProps {
  selection: MoodSelection
  error?: string
  onChange(selection: Partial<MoodSelection>): void
}

/** A new tag exists only in the form until the performance is saved. */
export function MoodInput({
  selection: { tagNames, newTagText },
  error,
  onChange
}: MoodInputProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const tags = useLibrary((library) => library.listTags())
  const tagLimit = usePlanLimits().moodTags
  const [isTyping, setIsTyping] = useState(false)
  const offeredNames = deduplicateNames([...tags.map((tag) => tag.name), ...tagNames])
  const isSelected = (name: string): boolean =>
    tagNames.some((tagName) => isSameName(tagName, name))

  function toggleTag(name: string): void {
    const otherNames = tagNames.filter((tagName) => !isSameName(tagName, name))
    onChange({ tagNames: isSelected(name) ? otherNames : [...tagNames, name] })
  }

  function startNewTag(): void {
    if (offeredNames.length < tagLimit) setIsTyping(true)
    else navigation.navigate('Paywall', { reachedLimit: 'moodTags' })
  }

  function finishNewTag(): void {
    const problem = findTagNameProblem(newTagText)
    if (problem === 'tooLong') return
    const addedNames = problem === 'empty' ? [] : [sanitizeText(newTagText)]
    onChange({ tagNames: deduplicateNames([...tagNames, ...addedNames]), newTagText: '' })
    setIsTyping(false)
  }

  return (
    <Section label={t('log.form.mood')} error={isTyping ? undefined : error}>
      <ChipGroup>
        {offeredNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={isSelected(name)}
            onPress={() => toggleTag(name)}
          />
        ))}
        {!isTyping && (
          <Chip
            icon={Plus}
            label={t('log.form.newTag')}
            accessibilityLabel={t('log.form.newTagLabel')}
            onPress={startNewTag}
          />
        )}
      </ChipGroup>
      {isTyping && (
        <TextField
          autoFocus
          autoCapitalize="none"
          enterKeyHint="done"
          label={t('log.form.newTagLabel')}
          placeholder={t('log.form.newTagPlaceholder')}
          lengthLimit={MAX_LENGTH.tagName}
          error={error}
          onChangeText={(text) => onChange({ newTagText: text })}
          onSubmitEditing={finishNewTag}
          accessory={<Chip color="accent" label={t('common.add')} onPress={finishNewTag} />}
        />
      )}
    </Section>
  )
}
