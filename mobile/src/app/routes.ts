import type { SongKey, SongRef } from '@keyhako/core'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParams = {
  Log: undefined
  /** `savedPerformanceId` names a performance that was just logged, which the list must show. */
  History: { savedPerformanceId: string } | undefined
  MyList: undefined
  Discover: undefined
  Profile: undefined
}

export type StackParams = {
  Onboarding: undefined
  Home: NavigatorScreenParams<TabParams> | undefined
  QuickSetup: undefined
  RecordRange: undefined
  ManualRange: undefined
  /** With `performanceId` the form edits that performance. Otherwise it starts at `key`. */
  LogForm: { songRef: SongRef; key?: SongKey | null; performanceId?: string }
  /** `key` is shown first, instead of the suggestion. Over a Log form, the screen opens no second one. */
  SongDetail: { songRef: SongRef; key?: SongKey; isOverLogForm?: boolean }
  AddCustomSong: { title: string; destination: 'log' | 'myList' }
  EditCustomSong: { songId: string }
  LinkCustomSong: { songId: string }
  AddToMyList: undefined
  MoodLists: undefined
  Progress: undefined
  SignIn: undefined
  Account: undefined
  /** `reachedLimit` names the free limit that led here. */
  Paywall: { reachedLimit: 'aiRefreshesPerDay' | 'autoPicksPerSession' | 'moodTags' } | undefined
  Import: undefined
  Export: undefined
  Diagnostics: undefined
}

export type ScreenProps<Route extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Route
>

export type TabProps<Route extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Route>,
  ScreenProps<'Home'>
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
