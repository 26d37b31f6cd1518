import type {FileKind, PickedFile} from './pickedFile';

const ACCEPTED: Record<FileKind, string> = {
  image: 'image/*',
  table: '.csv,.tsv,.txt,.xlsx',
};

/** Opens the browser's file dialog. `null` if it is closed. */
export function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED[kind];
  // Safari sends no change event to an input outside the document.
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? {name: file.name, size: file.size, read: async () => file}
          : null,
      );
    };
    input.click();
  });
}
