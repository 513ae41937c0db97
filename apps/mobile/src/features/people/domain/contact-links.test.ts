import { mailLink, phoneLink } from './contact-links';

test('an address cannot add a recipient or a body to the mail', () => {
  expect(mailLink('a?cc=b&body=c@example.com')).toBe('mailto:a%3Fcc%3Db%26body%3Dc@example.com');
});

test.each([
  ['+1 (512) 555-0142', 'tel:+15125550142'],
  ['(512) 555.0142 ext. 12', 'tel:5125550142'],
  ['ask Founder A', null],
])('%j dials %j', (phone, link) => expect(phoneLink(phone)).toBe(link));
