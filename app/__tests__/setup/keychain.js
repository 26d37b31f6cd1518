const entries = new Map();

/** react-native-keychain's generic passwords, in memory. */
module.exports = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  setGenericPassword: jest.fn(async (username, password, {service} = {}) => {
    entries.set(service, {service, username, password});
    return {service};
  }),
  getGenericPassword: jest.fn(
    async ({service} = {}) => entries.get(service) ?? false,
  ),
  resetGenericPassword: jest.fn(async ({service} = {}) => {
    entries.delete(service);
    return true;
  }),
};
