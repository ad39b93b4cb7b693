/** A temporary file is a blob address here, and a reload empties that "folder" as a phone's system may. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
