import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { MIN_TOUCH_SIZE } from './tokens'

/** The large title of a tab. `children` are its actions. */
export function TabHeader({
  title,
  children
}: {
  title: string
  children?: ReactNode
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  title: { flex: 1 }
})
