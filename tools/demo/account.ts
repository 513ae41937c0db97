export const DEMO_ACCOUNT = {
  email: 'founder@example.com',
  password: 'demo sign-in password',
  passphrase: 'demo vault passphrase',
};
