// Usage: npm test -- [Jest arguments]
// Runs every Jest project and prints one summary.
import { mkdirSync, readFileSync, rmSync, existsSync } from 'node:fs';

import { runCommand } from './runCommand.js';

const REPORT_DIRECTORY = 'build/test-reports';

// The test files of the last two stages share one database, so they run one at a time. Their
// global setup starts the emulators, and for the acceptance flows the web preview.
const STAGES = [
  { projects: ['domain'], args: [] },
  { projects: ['ios', 'android'], args: [] },
  { projects: ['emulator'], args: ['--runInBand'] },
  { projects: ['acceptance'], args: ['--runInBand'] },
];

const userArgs = process.argv.slice(2);

async function runStage({ projects, args }) {
  const reportPath = `${REPORT_DIRECTORY}/${projects.join('-')}.json`;
  const startedAt = Date.now();
  const exitCode = await runCommand('jest', [
    ...userArgs,
    // A filter usually matches tests in only some of the projects.
    ...(userArgs.length > 0 ? ['--passWithNoTests'] : []),
    ...args,
    '--json',
    `--outputFile=${reportPath}`,
    '--selectProjects',
    ...projects,
  ]);
  return {
    name: projects.join(', '),
    exitCode,
    durationSeconds: Math.round((Date.now() - startedAt) / 1000),
    report: existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, 'utf8')) : null,
  };
}

function printOutcome({ name, exitCode, durationSeconds, report }) {
  const counts = report
    ? `${report.numPassedTests} passed, ${report.numFailedTests} failed`
    : 'did not run';
  console.log(
    `${exitCode === 0 ? 'PASS' : 'FAIL'}  ${name.padEnd(14)}${counts} (${durationSeconds} s)`,
  );
  const failedFiles = report?.testResults.filter(({ status }) => status === 'failed') ?? [];
  failedFiles.forEach((file) => console.log(`        ${file.name}`));
}

rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
mkdirSync(REPORT_DIRECTORY, { recursive: true });

const outcomes = [];
for (const stage of STAGES) outcomes.push(await runStage(stage));

console.log('\nSummary');
outcomes.forEach(printOutcome);
const testCount = outcomes.reduce((sum, { report }) => sum + (report?.numTotalTests ?? 0), 0);
if (testCount === 0) console.log('No test ran.');
if (testCount === 0 || outcomes.some(({ exitCode }) => exitCode !== 0)) process.exitCode = 1;
