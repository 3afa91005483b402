import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { IconButton } from './IconButton'
import { inputStyles, SHARED_INPUT_PROPS } from './input-styles'
import { colors } from './tokens'

interface SearchFieldProps {
  placeholder: string
  onChangeQuery(query: string): void
  autoFocus?: boolean
}

/** Uncontrolled, like TextField. To clear it from outside, give it a new `key`. */
export function SearchField({
  placeholder,
  onChangeQuery,
  autoFocus
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const inputRef = useRef<TextInput>(null)
  const [hasText, setHasText] = useState(false)
  const [isFocused, setIsFocused] = useState(false)

  function handleChangeText(text: string): void {
    setHasText(text !== '')
    onChangeQuery(text)
  }

  function clearText(): void {
    inputRef.current?.clear()
    handleChangeText('')
  }

  return (
    <View style={[inputStyles.frame, styles.row, isFocused && inputStyles.focused]}>
      <Search size={19} color={colors.textSecondary} />
      <TextInput
        {...SHARED_INPUT_PROPS}
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.text, styles.input]}
      />
      {hasText && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={clearText}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 2 },
  input: { alignSelf: 'stretch' }
})
