export function reportProblems(checkName: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'ok' : 'FAILED'}: ${checkName}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
