import { receiptRoutes } from '@hakobicho/domain/contract/receipts/receipts';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createBusinessApi } from './support/businessApi';
import { pressButton, renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///photo.heic' }] })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///photo.${format}` }), release: jest.fn() };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release: jest.fn() }) },
  };
});

const RECEIPT = {
  id: '0b9f6c1e-5a3d-4c2b-8e7f-1a2b3c4d5e6f',
  isRecognized: true,
  date: '2026-12-18',
  vendor: 'ENEOS',
  amount: 4350,
  tax: 395,
  category: 'fuel',
  supplierRegNo: null,
  taxRate: 10,
  reducedAmount: null,
  untaxedAmount: null,
  doubtfulFields: ['vendor'],
};

function openCapture(recognize = () => RECEIPT) {
  launchCameraAsync.mockClear();
  const backend = createBusinessApi({ plan: 'personal' });
  backend.api.handleRoute(receiptRoutes.recognize, recognize);
  return renderApp('receipt-capture', backend);
}

it('offers manual entry when the camera is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openCapture();
  await pressButton('カメラで撮影');
  await screen.findByText(/カメラの使用が許可されていません/);
  await pressButton('手入力する');
  expect(await screen.findByLabelText('支払先')).toBeOnTheScreen();
});

it('uploads a HEIC photo as JPEG', async () => {
  const { files } = await openCapture();
  await pressButton('カメラで撮影');
  await screen.findByDisplayValue('4350');
  expect(files.createUploadBody).toHaveBeenCalledWith({
    uri: 'file:///photo.jpeg',
    name: 'receipt.jpg',
    type: 'image/jpeg',
  });
});

it('marks a doubtful field', async () => {
  await openCapture();
  await pressButton('カメラで撮影');
  expect(await screen.findByText('要確認')).toBeOnTheScreen();
});

it('retries a timed-out upload with the same photo', async () => {
  const recognize = jest
    .fn(() => RECEIPT)
    .mockRejectedValueOnce(new AxiosError('Timeout exceeded', 'ETIMEDOUT'));
  await openCapture(recognize);
  await pressButton('カメラで撮影');
  await pressButton('再試行');
  await screen.findByDisplayValue('4350');
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});
