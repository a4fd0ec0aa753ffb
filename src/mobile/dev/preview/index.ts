import { AppRegistry } from 'react-native'
import { name as appName } from '../../app.json'
import { registerApp } from '../../src/registerApp'
import { previewServices } from './services'

registerApp(previewServices)
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') })
