const RELEASE_ENVIRONMENT = {
  RAMPSIDE_RELEASE: '1',
  EXPO_PUBLIC_API_URL: 'https://api.rampside.invalid',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
};

function loadConfig(overrides) {
  Object.assign(process.env, RELEASE_ENVIRONMENT, overrides);
  jest.isolateModules(() => require('./app.config'));
}

afterEach(() => Object.keys(RELEASE_ENVIRONMENT).forEach((name) => delete process.env[name]));

it.each(['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'])(
  'refuses a release build without %s',
  (name) => {
    expect(() => loadConfig({ [name]: '' })).toThrow(`A release build requires ${name}`);
  },
);

it('refuses a release build with an unencrypted API address', () => {
  expect(() => loadConfig({ EXPO_PUBLIC_API_URL: 'http://api.rampside.invalid' })).toThrow('https://');
});
