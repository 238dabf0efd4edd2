import { randomBytes } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { z } from 'zod';

const getLocales = jest.fn();
const getRandomBase64 = jest.fn(size => randomBytes(size).toString('base64'));
NativeModules.RNLocalize = { getLocales };
NativeModules.RNGetRandomValues = { getRandomBase64 };
// As on a phone.
delete global.crypto;
global.RN$Bridgeless = true;
const { createPhone } = require('./phone');

test('ids are version 4 UUIDs from the system’s random bytes', () => {
  const phone = createPhone();
  const id = z.uuidv4().parse(phone.randomUuid());
  expect(phone.randomUuid()).not.toBe(id);
  expect(getRandomBase64).toHaveBeenCalledWith(16);
});

test.each([
  ['ja-JP en-US', 'ja'],
  ['en-JP ja-JP', 'en'],
  ['ko-KR ja-JP', 'ja'],
  ['fr-FR', 'en'],
])('a phone set to %s gets %s', (tags, language) => {
  getLocales.mockReturnValue(
    tags.split(' ').map(languageTag => {
      const [languageCode, countryCode] = languageTag.split('-');
      return { languageTag, languageCode, countryCode };
    }),
  );
  expect(createPhone().language()).toBe(language);
});

test('the system version is the one that users know, not an API level', () => {
  const constants = jest.spyOn(Platform, 'constants', 'get');
  constants.mockReturnValue({ osVersion: '18.4.1' });
  expect(createPhone()).toMatchObject({
    system: 'ios',
    systemVersion: '18.4.1',
  });

  jest.replaceProperty(Platform, 'OS', 'android');
  constants.mockReturnValue({ Version: 35, Release: '15' });
  expect(createPhone()).toMatchObject({
    system: 'android',
    systemVersion: '15',
  });
});
