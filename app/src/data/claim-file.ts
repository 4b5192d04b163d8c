/** Whether this runtime may open the database file. On a phone, no other can hold it. */
export async function claimFile(): Promise<boolean> {
  return true;
}
