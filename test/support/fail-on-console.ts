import { format } from 'node:util';

let unexpectedMessages = [];

beforeEach(() => {
  unexpectedMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => unexpectedMessages.push(format(...values)));
  }
});

afterEach(() => {
  if (unexpectedMessages.length > 0)
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
});
