export function createDeviceServices() {
  return {
    apiUrl: 'https://api.test',
    tokens: { readToken: jest.fn(async () => 'token'), writeToken: jest.fn(), deleteToken: jest.fn() },
    files: {
      viewFile: jest.fn(),
      shareFile: jest.fn(),
      printFile: jest.fn(),
      printHtml: jest.fn(),
      readFile: jest.fn(),
      createUploadBody: jest.fn(),
    },
  };
}
