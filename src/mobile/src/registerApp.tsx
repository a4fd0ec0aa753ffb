import { AppRegistry } from 'react-native'
import { name as appName } from '../app.json'
import { App } from './App'
import type { Services } from './services/Services'

export function registerApp(services: Services): void {
  const Root = () => <App services={services} />
  AppRegistry.registerComponent(appName, () => Root)
}
