/** Runs `task` on the handle that `opening` resolves to, and always closes that handle. */
export async function closeAfter<Handle extends { close(): Promise<void> }, Result>(
  opening: Promise<Handle>,
  task: (handle: Handle) => Promise<Result>,
): Promise<Result> {
  const handle = await opening;
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}
