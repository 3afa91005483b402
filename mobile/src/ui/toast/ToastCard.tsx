import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../Button'
import { Text } from '../Text'
import { colors, radii, spacing } from '../tokens'
import type { ToastContent } from './toast'

const TONES = {
  success: { Icon: CircleCheck, color: colors.success },
  info: { Icon: Info, color: colors.accent },
  error: { Icon: CircleAlert, color: colors.danger }
}

export function ToastCard({
  content,
  onHide
}: {
  content: ToastContent
  onHide(): void
}): ReactElement {
  const { message, tone = 'success', action } = content
  const { Icon, color } = TONES[tone]
  return (
    <View role="status" style={styles.card}>
      <Icon size={20} color={color} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          style={styles.action}
          onPress={() => {
            onHide()
            action.onPress()
          }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.toast
  },
  message: { flex: 1, padding: 10, fontSize: 14 },
  action: { maxWidth: '45%' }
})
