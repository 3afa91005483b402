import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { CONFINED_TEXT_MAX_SCALE } from './tokens'

/** The back button and title of a pushed screen. `children` are its actions. */
export function StackHeader({
  title,
  children
}: {
  title?: string
  children?: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
            role="heading"
            variant="heading"
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -14, marginRight: -10 },
  title: { flex: 1 }
})
