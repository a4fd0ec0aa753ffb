import { CommonActions, type NavigationAction } from '@react-navigation/native'
import type { RootStackParamList } from './types'

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] }
}[keyof RootStackParamList]

/** Replaces the stack with the songbook and `routes`, so that Back skips a finished flow. */
export function resetAboveSongbook(...routes: Route[]): NavigationAction {
  return CommonActions.reset({ routes: [{ name: 'Songbook' }, ...routes] })
}
