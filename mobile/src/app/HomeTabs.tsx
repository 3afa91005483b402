import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Compass from 'lucide-react-native/icons/compass'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import ListMusic from 'lucide-react-native/icons/list-music'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSessionEndNotice } from '../account/use-session-end-notice'
import { DiscoverScreen } from '../discover/DiscoverScreen'
import { HistoryScreen } from '../history/HistoryScreen'
import { MyListScreen } from '../lists/MyListScreen'
import { LogScreen } from '../log/LogScreen'
import { ProfileScreen } from '../profile/ProfileScreen'
import { colors, spacing, typography } from '../ui/tokens'
import type { TabParams } from './routes'
import { ScreenErrorBoundary } from './ScreenErrorBoundary'

const Tabs = createBottomTabNavigator<TabParams>()

const TAB_BAR_HEIGHT = 60
const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Log: MicVocal,
  History,
  MyList: ListMusic,
  Discover: Compass,
  Profile: UserRound
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  useSessionEndNotice()
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => (
        <ScreenErrorBoundary hasBackButton={false}>{children}</ScreenErrorBoundary>
      )}
      screenOptions={({ route }) => {
        const Icon = TAB_ICONS[route.name]
        return {
          title: t(`common.tabs.${route.name}`),
          headerShown: false,
          tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }]
        }
      }}
    >
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="MyList" component={MyListScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  )
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, backgroundColor: colors.sunken, borderTopColor: colors.line },
  // The negative margin takes back the item's padding, so that five labels fit on a 320-point screen.
  label: { ...typography.micro, maxWidth: 64, marginHorizontal: -5 }
})
