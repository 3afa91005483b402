import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'

/** The empty state of a screen that fills as songs are logged. Its button opens the Log tab. */
export function LogInvitation(
  props: Omit<ComponentProps<typeof EmptyState>, 'children'>
): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState {...props}>
      <Button
        label={t('history.empty.action')}
        onPress={() => navigation.navigate('Home', { screen: 'Log' }, { pop: true })}
      />
    </EmptyState>
  )
}
