/**
 * Runs `scenario` once for each operation that it performs inside `runWithFault`, failing that
 * operation. In `kill` mode all later operations fail too, as if the process had ended.
 */
export async function forEachFault(mode, scenario) {
  let wasInjected = true;
  for (let faultIndex = 0; wasInjected; faultIndex += 1) {
    let operationCount = 0;
    await scenario(async function runWithFault({ faults }, action) {
      faults.failWhen(() => {
        operationCount += 1;
        return mode === 'kill' ? operationCount > faultIndex : operationCount === faultIndex + 1;
      });
      const [result] = await Promise.allSettled([action()]);
      faults.reset();
      return result;
    });
    wasInjected = operationCount > faultIndex;
  }
}
