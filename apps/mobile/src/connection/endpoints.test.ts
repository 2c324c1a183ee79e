import { parseEndpoint } from './endpoints.ts';

test.each([
  ['192.168.1.20', { host: '192.168.1.20', port: 8443 }],
  [' Studio.Example.net ', { host: 'studio.example.net', port: 8443 }],
  ['studio:9000', { host: 'studio', port: 9000 }],
  ['https://192.168.1.20:9000/', { host: '192.168.1.20', port: 9000 }],
  ['fd7a::1', { host: 'fd7a::1', port: 8443 }],
  ['[fd7a::1]:9000', { host: 'fd7a::1', port: 9000 }],
])('parses %j', (text, expected) => {
  expect(parseEndpoint(text, 8443)).toEqual(expected);
});

test.each(['', 'my computer', 'studio:0', 'studio:70000', 'studio:port', 'studio/path', 'a@b'])(
  'rejects %j',
  (text) => {
    expect(parseEndpoint(text, 8443)).toBeNull();
  },
);
