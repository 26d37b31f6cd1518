import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'org.officereception.staff';

export async function readSecret(): Promise<string | null> {
  const entry = await getGenericPassword({service});
  return entry ? entry.password : null;
}

export async function writeSecret(secret: string): Promise<void> {
  await setGenericPassword('staff', secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function removeSecret(): Promise<void> {
  await resetGenericPassword({service});
}
