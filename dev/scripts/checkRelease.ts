// Builds the production bundles and binary, and fails if one contains dev code or a test login.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import testLogins from '../testLogins.json';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/?(dev|testing|e2e|bench|__mocks__)\//;
const DEV_PACKAGE_PATTERN = /^tillsight\/(dev|bench)|^tillsight\/.*test|gofakes3|miniredis/;

function runCommand(command: string, ...args: string[]): string {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://tillsight.example.com',
  };
  return execFileSync(command, args, { env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function reportArtifact(artifactPath: string, devModules: string[]): void {
  const contents = readFileSync(artifactPath);
  const loginValues = testLogins.flatMap(({ phone, password }) => [phone, password]);
  const violations = [...devModules, ...loginValues.filter((value) => contents.includes(value))];
  if (violations.length > 0) throw new Error(`${artifactPath} contains dev code: ${violations.join(', ')}`);
  console.log(`${artifactPath}: ${(contents.length / 1e6).toFixed(1)} MB, no dev code`);
}

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.js'));
  if (!bundleName) throw new Error(`${bundleDirectory} has no .js bundle`);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  reportArtifact(
    bundlePath,
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
  );
}

function checkBinary(): void {
  const binaryPath = path.join(OUTPUT_DIRECTORY, 'tillsight');
  runCommand('go', '-C', 'server', 'build', '-o', path.resolve(binaryPath), './cmd/tillsight');
  const packages = runCommand('go', '-C', 'server', 'list', '-deps', './cmd/tillsight').split('\n');
  reportArtifact(
    binaryPath,
    packages.filter((name) => DEV_PACKAGE_PATTERN.test(name)),
  );
}

runCommand('npx', 'expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY);
PLATFORMS.forEach(checkBundle);
checkBinary();
