import '@fontsource-variable/inter/index.css'
import './styles/globals.css'
import './i18n/init'
import { ClientProvider } from '@scorelark/client-core'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { Router } from 'wouter'
import { App } from './App'
import { BASE_PATH } from './routes'
import { createBrowserClient } from './services/client'
import { applyTheme } from './styles/applyTheme'

applyTheme(document.documentElement)

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <ClientProvider client={createBrowserClient()}>
      <Router base={BASE_PATH}>
        <App />
      </Router>
    </ClientProvider>
  </StrictMode>
)
