export const DEMO_PASSPHRASE = 'demo vault passphrase';

export const DEMO_ACCOUNT = {
  email: 'founder@example.com',
  password: 'demo sign-in password',
  passphrase: DEMO_PASSPHRASE,
};
