/** The file that the export sheet offers. */
export async function readExportedFile({ pendingExport, services }) {
  const { name, path } = pendingExport.getValue();
  return { name, bytes: await services.fileStorage.readBytes(path) };
}
