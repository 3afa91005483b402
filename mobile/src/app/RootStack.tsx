import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { AccountScreen } from '../account/AccountScreen'
import { SignInScreen } from '../account/SignInScreen'
import { useAppData } from '../data/hooks'
import { MoodListsScreen } from '../history/MoodListsScreen'
import { AddToMyListScreen } from '../lists/AddToMyListScreen'
import { LogFormScreen } from '../log/LogFormScreen'
import { PaywallScreen } from '../premium/PaywallScreen'
import { DiagnosticsScreen } from '../profile/DiagnosticsScreen'
import { ProgressScreen } from '../progress/ProgressScreen'
import { ManualRangeScreen } from '../range/ManualRangeScreen'
import { OnboardingScreen } from '../range/OnboardingScreen'
import { QuickSetupScreen } from '../range/QuickSetupScreen'
import { RecordRangeScreen } from '../record/RecordRangeScreen'
import { AddCustomSongScreen } from '../song/AddCustomSongScreen'
import { EditCustomSongScreen } from '../song/EditCustomSongScreen'
import { LinkCustomSongScreen } from '../song/LinkCustomSongScreen'
import { SongDetailScreen } from '../song/SongDetailScreen'
import { ExportScreen } from '../transfer/ExportScreen'
import { ImportScreen } from '../transfer/ImportScreen'
import { HomeTabs } from './HomeTabs'
import type { StackParams } from './routes'
import { ScreenErrorBoundary } from './ScreenErrorBoundary'

const Stack = createNativeStackNavigator<StackParams>()

export function RootStack(): ReactElement {
  const hasCompletedOnboarding = useStore(
    useAppData().preferences.state,
    (state) => state.hasCompletedOnboarding
  )
  const animation = useReducedMotion() ? 'fade' : 'default'
  return (
    <Stack.Navigator
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary hasBackButton={route.name !== 'Home' && route.name !== 'Onboarding'}>
          {children}
        </ScreenErrorBoundary>
      )}
      screenOptions={{ headerShown: false, animation }}
    >
      {hasCompletedOnboarding ? (
        <Stack.Screen name="Home" component={HomeTabs} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes these screens when onboarding ends, and when the phone's data is erased. */}
      <Stack.Group navigationKey={hasCompletedOnboarding ? 'home' : 'onboarding'}>
        <Stack.Screen name="QuickSetup" component={QuickSetupScreen} />
        <Stack.Screen name="RecordRange" component={RecordRangeScreen} />
        <Stack.Screen name="ManualRange" component={ManualRangeScreen} />
        <Stack.Screen name="LogForm" component={LogFormScreen} />
        <Stack.Screen name="SongDetail" component={SongDetailScreen} />
        <Stack.Screen name="AddCustomSong" component={AddCustomSongScreen} />
        <Stack.Screen name="EditCustomSong" component={EditCustomSongScreen} />
        <Stack.Screen name="LinkCustomSong" component={LinkCustomSongScreen} />
        <Stack.Screen name="AddToMyList" component={AddToMyListScreen} />
        <Stack.Screen name="MoodLists" component={MoodListsScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
