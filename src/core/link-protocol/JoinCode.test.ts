import { extractCodeDigits, JoinCode } from './JoinCode';

test.each(['482916', '482 916', ' 482-916\n', '٤٨٢٩١٦', '۴۸۲ ۹۱۶', '\u2066482\u00a0916\u2069'])(
  'reads %j as 482916',
  (text) => {
    expect(extractCodeDigits(text)).toBe('482916');
  },
);

test('skips the bytes that would bias the digits', () => {
  const bytes = [250, 0, 255, 11, 22, 33, 44, 249];
  expect(new JoinCode(() => Uint8Array.of(bytes.shift())).digits).toBe('012349');
});
