import type { NamedFile } from '../simulator/SimulatorHost';

export async function readBrowserFile(file: File): Promise<NamedFile> {
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** Opens the browser's file dialog. Resolves to null when the user cancels it. */
export async function chooseFile(acceptedTypes: string): Promise<NamedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? readBrowserFile(file) : null;
}

export function downloadFile({ name, bytes }: NamedFile, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
