import { buildMailUrl, buildPhoneUrl } from './contactUrls';

it.each([
  ['06.39.98.12.34', 'tel:0639981234'],
  ['+33 (0)6 39 98 12 34', 'tel:+33639981234'],
  ['(020) 7946-0018', 'tel:02079460018'],
])('converts the phone number %s to %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it('escapes characters that would start a mailto header', () => {
  expect(buildMailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
