import { registerApp } from './src/registerApp'
import { createNativeServices } from './src/services/native'
import { storeBilling } from './src/services/native/storeBilling'

registerApp(createNativeServices({ apiUrl: process.env.SCORELARK_API_URL, billing: storeBilling }))
