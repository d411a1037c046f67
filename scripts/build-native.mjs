// Makes the iOS and Android release bundles and native projects in a temporary folder, and checks them.
// It needs no Apple or Android SDK, and compiles no native code.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const root = resolve(import.meta.dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'build-native-'));

const expo = (...args) =>
  execFileSync(process.execPath, [join(root, 'scripts/expo.mjs'), ...args], { cwd: root, stdio: 'inherit' });

/** The text of the files whose path ends like this. */
function textOf(folder, ending) {
  const paths = readdirSync(folder, { recursive: true }).filter((path) => path.endsWith(ending));
  if (paths.length === 0) throw new Error(`No ${ending} in ${folder}`);
  return paths.map((path) => readFileSync(join(folder, path), 'utf8')).join('\n');
}

function check(claim, holds) {
  console.log(`${holds ? 'ok    ' : 'FAILED'} ${claim}`);
  if (!holds) process.exitCode = 1;
}

function checkProjects() {
  // Prebuild rewrites package.json, so it works on a copy.
  const project = join(scratch, 'project');
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(root, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo('prebuild', project, '--no-install', '--template', join(root, 'node_modules/expo/template.tgz'));

  const ios = (ending) => textOf(join(project, 'ios'), ending);
  check('iOS: no push entitlement', !ios('.entitlements').includes('aps-environment'));
  check('iOS: no microphone', !ios('Info.plist').includes('NSMicrophoneUsageDescription'));
  check('iOS: no collected data', /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/.test(ios('.xcprivacy')));
  for (const language of ['en', 'de']) {
    const strings = ios(join(`${language}.lproj`, 'InfoPlist.strings'));
    check(`iOS: camera text in ${language}`, strings.includes('NSCameraUsageDescription'));
  }

  const manifest = textOf(join(project, 'android'), join('main', 'AndroidManifest.xml'));
  const permission = (name) => manifest.match(`<uses-permission [^>]*\\.${name}"[^>]*>`)?.[0];
  const isRemoved = (name) => permission(name)?.includes('tools:node="remove"');
  check('Android: no cloud backup', manifest.includes('android:allowBackup="false"'));
  check('Android: exact alarms', permission('SCHEDULE_EXACT_ALARM') && !isRemoved('SCHEDULE_EXACT_ALARM'));
  for (const name of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) check(`Android: no ${name}`, isRemoved(name));
}

function checkBundles() {
  const output = join(scratch, 'bundles');
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo('export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output, ...bytecode);
  for (const platform of ['ios', 'android']) {
    const maps = join(output, '_expo/static/js', platform);
    const sources = textOf(maps, '.map')
      .split('\n')
      .filter(Boolean)
      .flatMap((map) => JSON.parse(map).sources);
    const has = (pattern) => sources.some((path) => !path.includes('node_modules') && pattern.test(path));
    check(`${platform} bundle: has the Paywall`, has(/\/PaywallScreen\.tsx$/));
    check(
      `${platform} bundle: no preview store or test code`,
      !has(/\/previewStore\.ts$|^\/?test\/|\.test\./),
    );
  }
}

try {
  checkProjects();
  checkBundles();
} finally {
  rmSync(scratch, { recursive: true });
}
