/** Checks what a native build would only reveal on a device. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { arabicFonts, latinFonts } from '../../src/constants/fonts';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const readFile = name =>
  fs.readFileSync(path.join(ROOT_DIRECTORY, name), 'utf8');

test.each([...Object.values(latinFonts), ...Object.values(arabicFonts)])(
  'the font %s is bundled and registered',
  fontFamily => {
    const fileName = `${fontFamily}.ttf`;

    expect(
      fs.readdirSync(path.join(ROOT_DIRECTORY, 'src/assets/fonts')),
    ).toContain(fileName);
    expect(readFile('ios/Wasla/Info.plist')).toContain(fileName);
    expect(readFile('ios/Wasla.xcodeproj/project.pbxproj')).toContain(
      `${fileName} in Resources`,
    );
  },
);

test.each(['en', 'ar'])('every iOS permission has its text in %s', language => {
  const listKeys = name =>
    readFile(name)
      .match(/NS\w+UsageDescription/g)
      .sort();

  expect(listKeys(`ios/Wasla/${language}.lproj/InfoPlist.strings`)).toEqual(
    listKeys('ios/Wasla/Info.plist'),
  );
});

describe('the release entry', () => {
  function compileEntry(apiUrl) {
    const script =
      "console.log(require('@babel/core').transformFileSync('index.js').code)";
    return execFileSync(process.execPath, ['--eval', script], {
      cwd: ROOT_DIRECTORY,
      env: { WASLA_API_URL: apiUrl },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  test('holds the API address', () => {
    expect(compileEntry('https://api.example.com')).toContain(
      '"https://api.example.com"',
    );
  });

  test.each([undefined, 'http://api.example.com'])(
    'does not compile with the address %s',
    apiUrl => {
      expect(() => compileEntry(apiUrl)).toThrow('needs WASLA_API_URL');
    },
  );
});
