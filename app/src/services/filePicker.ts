import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import type {FileKind, PickedFile} from './pickedFile';

/** Opens the system's picker, which needs no permission. `null` if it is closed. */
export function pickFile(kind: FileKind): Promise<PickedFile | null> {
  return kind === 'image' ? pickImage() : pickDocument();
}

async function pickImage(): Promise<PickedFile | null> {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({
    mediaType: 'photo',
    // iPhones keep photos as HEIC, which the server cannot read.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  const image = assets?.[0];
  return image?.uri ? fileAt(image.uri, image.fileName, image.fileSize) : null;
}

// No filter by type: Android's file providers disagree on what a CSV file is.
async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [{uri, name, size}] = await pick();
    return fileAt(uri, name, size);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

function fileAt(
  uri: string,
  name?: string | null,
  size?: number | null,
): PickedFile {
  return {
    name: name ?? uri.slice(uri.lastIndexOf('/') + 1),
    size: size ?? 0,
    // Axios does not recognise React Native's Blob, and would send it as JSON.
    read: async () => (await fetch(uri)).arrayBuffer(),
  };
}
