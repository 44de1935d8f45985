/** Fails each test of the calling file during which `console.error` is called. */
export function failOnConsoleError() {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error');
  });

  afterEach(() => {
    const messages = consoleError.mock.calls.map(([message]) => String(message));
    consoleError.mockRestore();
    expect(messages).toEqual([]);
  });
}
