import { formatKeyShift, suggestKey, transposeRange } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ScreenProps } from '../app/routes'
import { RangeSetupButtons } from '../common/RangeSetupButtons'
import { RangeStrip } from '../common/RangeStrip'
import { useSave } from '../common/use-save'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Logo } from '../ui/Logo'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { useFitsHeight } from '../ui/use-window-fit'

const FULL_LAYOUT_HEIGHT = 780
const EXAMPLE_VOICE = { low: 48, high: 67 }
const EXAMPLE_SONG = { low: 57, high: 74 }
const EXAMPLE_KEY_SHIFT = suggestKey(EXAMPLE_VOICE, EXAMPLE_SONG).keyShift

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation()
  const { preferences } = useAppData()
  const { runWrite } = useSave()
  const headlineVariant = useFitsHeight(FULL_LAYOUT_HEIGHT) ? 'display' : 'title'

  return (
    <Screen
      footer={
        <>
          <RangeSetupButtons />
          <View style={styles.links}>
            <Button
              variant="quiet"
              label={t('range.onboarding.haveAccount')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              variant="quiet"
              label={t('range.onboarding.skip')}
              onPress={() =>
                runWrite(() => preferences.updateValue({ hasCompletedOnboarding: true }))
              }
            />
          </View>
        </>
      }
    >
      <ScrollContent>
        <View style={styles.brand}>
          <Logo size={38} />
          <Text variant="heading" color="accent">
            {t('common.appName')}
          </Text>
        </View>
        <View style={styles.explanation}>
          <Text role="heading" variant={headlineVariant}>
            {t('range.onboarding.headline')}
          </Text>
          <Text color="textSecondary">{t('range.onboarding.introduction')}</Text>
          <Card style={styles.example}>
            <RangeStrip
              highlightedRange={EXAMPLE_VOICE}
              bands={[
                { label: t('strip.original'), range: EXAMPLE_SONG, color: 'neutral' },
                {
                  label: t('strip.key', { key: formatKeyShift(EXAMPLE_KEY_SHIFT) }),
                  range: transposeRange(EXAMPLE_SONG, EXAMPLE_KEY_SHIFT),
                  color: 'accent'
                },
                { label: t('strip.you'), range: EXAMPLE_VOICE, color: 'voice' }
              ]}
            />
          </Card>
        </View>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  explanation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md
  },
  example: { marginTop: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -spacing.xs
  }
})
