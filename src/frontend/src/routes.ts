export const BASE_PATH = '/app'

/** Paths relative to `BASE_PATH`. The server's mails and view links use the same ones. */
export const routes = {
  songbook: '/',
  signIn: '/sign-in',
  signUp: '/sign-up',
  forgotPassword: '/forgot-password',
  resetPassword: '/reset-password',
  newTranscription: '/new',
  account: '/account',
  processing: (id: string): string => `/processing/${id}`,
  transcription: (id: string): string => `/transcriptions/${id}`,
  shared: (token: string): string => `/shared/${token}`,
}
