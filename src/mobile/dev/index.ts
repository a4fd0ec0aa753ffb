import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Alert } from 'react-native'
import { registerApp } from '../src/registerApp'
import { createNativeServices } from '../src/services/native'
import { DEV_API_URL } from './apiUrl'
import { FakeBilling } from './FakeBilling'
import type { ShowDialog } from './ShowDialog'

const showAlert: ShowDialog = ({ title, message, choices }) =>
  new Promise((resolve) => {
    const buttons = choices.map((choice) => ({ text: choice, onPress: () => resolve(choice) }))
    Alert.alert(title, message, buttons)
  })

const billing = new FakeBilling(createAsyncStorage('fake-store'), showAlert)

registerApp(createNativeServices({ apiUrl: DEV_API_URL, billing }))
