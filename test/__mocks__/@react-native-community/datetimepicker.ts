// Jest applies this to every test: on Android the real module throws at import without its native side.
export const DateTimePickerAndroid = { open: jest.fn() };

export default jest.fn(() => null);
