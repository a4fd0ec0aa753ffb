import { useSession } from '@scorelark/client-core'
import { lazy, Suspense } from 'react'
import { RouterProvider } from 'react-aria-components'
import { Route, Switch, useLocation } from 'wouter'
import { Toaster } from '@/components/Toaster'
import { GuestRoute, PrivateRoute } from '@/features/auth/components/SessionRoutes'
import { ErrorBoundary } from '@/layout/ErrorBoundary'
import { LoadingPage } from '@/pages/LoadingPage'
import { NotFoundPage } from '@/pages/NotFoundPage'
import { SongbookPage } from '@/pages/SongbookPage'
import { BASE_PATH, routes } from '@/routes'

const AccountPage = lazy(() => import('@/pages/AccountPage'))
const ForgotPasswordPage = lazy(() => import('@/pages/ForgotPasswordPage'))
const NewTranscriptionPage = lazy(() => import('@/pages/NewTranscriptionPage'))
const ProcessingPage = lazy(() => import('@/pages/ProcessingPage'))
const ResetPasswordPage = lazy(() => import('@/pages/ResetPasswordPage'))
const SharedPage = lazy(() => import('@/pages/SharedPage'))
const SignInPage = lazy(() => import('@/pages/SignInPage'))
const SignUpPage = lazy(() => import('@/pages/SignUpPage'))
const TranscriptionPage = lazy(() => import('@/pages/TranscriptionPage'))

const addBasePath = (path: string) => BASE_PATH + path

export function App() {
  const [location, navigate] = useLocation()
  const { status } = useSession()
  if (status === 'restoring') return null

  return (
    <RouterProvider navigate={navigate} useHref={addBasePath}>
      <ErrorBoundary key={location}>
        <Suspense fallback={<LoadingPage />}>
          <Switch>
            <GuestRoute path={routes.signIn} component={SignInPage} />
            <GuestRoute path={routes.signUp} component={SignUpPage} />
            <Route path={routes.forgotPassword} component={ForgotPasswordPage} />
            <Route path={routes.resetPassword} component={ResetPasswordPage} />
            <Route path={routes.shared(':token')} component={SharedPage} />
            <PrivateRoute path={routes.songbook} component={SongbookPage} />
            <PrivateRoute path={routes.newTranscription} component={NewTranscriptionPage} />
            <PrivateRoute path={routes.processing(':id')} component={ProcessingPage} />
            <PrivateRoute path={routes.transcription(':id')} component={TranscriptionPage} />
            <PrivateRoute path={routes.account} component={AccountPage} />
            <Route component={NotFoundPage} />
          </Switch>
        </Suspense>
      </ErrorBoundary>
      <Toaster />
    </RouterProvider>
  )
}
