export const ACCOUNT_SCREENS = [
  {
    name: 'sign-in',
    viewer: 'visitor',
    route: 'SignIn',
    states: {
      'form errors': (app) => app.pressButton('signIn.sendCode'),
      'code step': async (app, { unknownEmail }) => {
        await app.fillField('signIn.email', unknownEmail);
        await app.pressButton('signIn.haveCode');
      },
    },
  },
  { name: 'sign-in link', viewer: 'visitor', route: 'SignInLink' },
  { name: 'public privacy notice', viewer: 'visitor', route: 'Privacy' },
  { name: 'deletion guide', viewer: 'visitor', route: 'DeletionGuide' },
  {
    // A user without a workspace gets this screen on every route.
    name: 'welcome',
    viewer: 'newcomer',
    route: 'Shipments',
    states: {
      'new company with form errors': async (app) => {
        await app.pressButton('signIn.welcome.createInstead');
        await app.pressButton('signIn.welcome.create');
      },
    },
  },
  {
    name: 'profile',
    viewer: 'carrierAdmin',
    route: 'Profile',
    states: {
      'personal details': (app) => app.pressRow(app.t('profile.edit')),
      'saved toast': (app) => app.pressButton('common.save'),
      'language sheet': (app) => app.pressRow(app.t('profile.language')),
      'sign-out confirmation': async (app) => {
        await app.closeDialog();
        await app.pressRow(app.t('profile.signOutEverywhere'));
      },
    },
  },
  { name: 'sign-in link during a session', viewer: 'booker', route: 'SignInLink' },
  { name: 'privacy notice', viewer: 'booker', route: 'Privacy' },
  { name: 'about', viewer: 'booker', route: 'About' },
  {
    name: 'delete account',
    viewer: 'booker',
    route: 'DeleteAccount',
    states: { 'form errors': (app) => app.pressButton('privacy.deletion.submit') },
  },
  {
    name: 'delete account as the only admin',
    viewer: 'newAdmin',
    route: 'DeleteAccount',
    states: { 'close workspace': (app) => app.pressRow(app.t('privacy.closing.title')) },
  },
];
