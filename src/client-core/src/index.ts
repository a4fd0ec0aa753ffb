export * from './i18n/init'
export * from './theme/logo'
export * from './theme/tokens'
export * from './utils/format'
