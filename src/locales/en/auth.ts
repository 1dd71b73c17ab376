export const auth = {
  title: 'Sign in',
  signIn: 'Sign in',
  usePassword: 'Sign in with a password',
  welcome: {
    title: 'Condition reports,\nsigned on the spot.',
    message: 'Photos, notes and a signature. Your client gets the PDF before you leave.',
    email: 'E-mail',
    emailPlaceholder: 'you@company.com',
    assurances: 'First report free · Hosted in the EU · No ads',
    scenes: { livingRoom: 'Living room', vehicle: 'Left side' },
  },
  code: {
    title: 'Check your inbox',
    message: 'Enter the 6-digit code that we sent to',
    label: '6-digit code',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  password: {
    title: 'Welcome back',
    message: 'Enter the password for',
    label: 'Password',
    required: 'Enter your password.',
    forgotten: 'No password? Get a code by e-mail',
  },
};
