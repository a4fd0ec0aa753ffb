import i18next, { type ResourceLanguage } from 'i18next'
import { initReactI18next } from 'react-i18next'
import shared from '../locales/en/shared.json'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'shared'
  }
  interface ResourceNamespaceMap {
    shared: typeof shared
  }
}

/** Initializes i18next synchronously with the `shared` namespace and the caller's `namespaces`. */
export function initI18n(namespaces: ResourceLanguage = {}): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    defaultNS: 'shared',
    resources: { en: { shared, ...namespaces } },
    initAsync: false,
    // React escapes text when it renders it.
    interpolation: { escapeValue: false },
  })
}
