import { parseUrlSetting } from './appSettings';

it('removes surrounding spaces and trailing slashes', () => {
  expect(parseUrlSetting('API_URL', ' https://example.com/api/ ')).toBe('https://example.com/api');
});

it.each([undefined, '', 'example.com', 'http://example.com'])(
  'names the variable when its value is %j',
  (value) => {
    expect(() => parseUrlSetting('API_URL', value)).toThrow('API_URL must be an https URL');
  }
);
