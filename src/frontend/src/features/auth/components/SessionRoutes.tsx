import { useSession } from '@scorelark/client-core'
import { Redirect, Route, useLocation, type RouteProps } from 'wouter'
import { routes } from '@/routes'
import { addReturnPath, useReturnPath } from '../hooks/useReturnPath'

/** A route that needs a sign-in, and is opened after it. */
export function PrivateRoute(props: RouteProps) {
  const { status } = useSession()
  const [location] = useLocation()
  if (status === 'signedIn') return <Route {...props} />
  return <Redirect to={addReturnPath(routes.signIn, location)} replace />
}

/** A route that a signed-in user skips. */
export function GuestRoute(props: RouteProps) {
  const { status } = useSession()
  const returnPath = useReturnPath()
  return status === 'signedIn' ? <Redirect to={returnPath} replace /> : <Route {...props} />
}
