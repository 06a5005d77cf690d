/** Runs a script's entry function, and exits with code 1 and the message if it throws. */
export const runScript = async (
  runMain: () => Promise<void> | void,
): Promise<void> => {
  try {
    await runMain();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
};
