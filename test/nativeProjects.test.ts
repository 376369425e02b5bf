import fs from 'node:fs';
import path from 'node:path';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Strikebook/Info.plist';
const XCODE_PROJECT = 'ios/Strikebook.xcodeproj/project.pbxproj';
const FONT_FILES = ['Lato-Bold.ttf', 'Lato-Black.ttf'];

function resolveProjectPath(relativePath: string) {
  return path.join(__dirname, '..', relativePath);
}

function readProjectFile(relativePath: string) {
  return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern` in the file. */
function findValues(relativePath: string, pattern: RegExp) {
  return [...readProjectFile(relativePath).matchAll(pattern)].map(
    match => match[1],
  );
}

const {version} = JSON.parse(readProjectFile('package.json'));

describe('Android project', () => {
  it('has the version of package.json', () => {
    expect(
      findValues('android/app/build.gradle', /versionName "(.+)"/g),
    ).toEqual([version]);
  });

  it('declares no permission in the main manifest', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).not.toContain('<uses-permission');
  });

  it('disables backup', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(
      'android:allowBackup="false"',
    );
  });

  it('references the data extraction rules', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it.each(FONT_FILES)('bundles %s', fontFile => {
    expect(
      fs.readdirSync(resolveProjectPath('android/app/src/main/assets/fonts')),
    ).toContain(fontFile);
  });
});

describe('iOS project', () => {
  it('has the version of package.json in Debug and Release', () => {
    expect(findValues(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  it('declares no usage description', () => {
    expect(readProjectFile(INFO_PLIST)).not.toContain('UsageDescription');
  });

  it('declares no collected data in the privacy manifest', () => {
    expect(readProjectFile('ios/Strikebook/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  it.each(FONT_FILES)('bundles %s', fontFile => {
    expect(readProjectFile(XCODE_PROJECT)).toContain(
      `/* ${fontFile} in Resources */,`,
    );
  });

  it.each(FONT_FILES)('registers %s in Info.plist', fontFile => {
    expect(readProjectFile(INFO_PLIST)).toContain(
      `<string>${fontFile}</string>`,
    );
  });
});
